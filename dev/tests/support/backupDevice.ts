import { randomBytes } from 'node:crypto';
import { listAnnotations } from '@galpi/mobile/src/db/repositories/annotationRepository';
import { listAttachments } from '@galpi/mobile/src/db/repositories/attachmentRepository';
import { listPages } from '@galpi/mobile/src/db/repositories/pageRepository';
import { documents, folders } from '@galpi/mobile/src/db/schema/library';
import { omrSessions } from '@galpi/mobile/src/db/schema/omrSessions';
import { reviewRatings } from '@galpi/mobile/src/db/schema/reviewRatings';
import { CHUNK_SIZE_BYTES } from '@galpi/mobile/src/domain/backup/backupRecord';
import { documentMetadataSchema } from '@galpi/mobile/src/domain/entities/document';
import type { Page } from '@galpi/mobile/src/domain/entities/page';
import { applyDocumentEdit } from '@galpi/mobile/src/services/documents/applyDocumentEdit';
import { createDocument } from '@galpi/mobile/src/services/documents/createDocument';
import type { Services } from '@galpi/mobile/src/services/services';
import { storeBytes } from '@galpi/mobile/src/services/storedFiles';
import { createBackupStore } from '@galpi/mobile/src/stores/backupStore';
import { createDocumentRegistry } from '@galpi/mobile/src/stores/documentRegistry';
import { loadSettingsStore } from '@galpi/mobile/src/stores/settingsStore';
import { buildPage, createTestNote } from '@galpi/mobile/test/fixtures';
import { createMemoryKeyValueStorage } from '@galpi/mobile/test/memoryStorage';
import { buildStroke } from '@galpi/mobile/test/strokeFixtures';
import { createTestClock } from '@galpi/mobile/test/testServices';
import { createFakeBackend, type FakeBackend } from '../../fakeBackend/createFakeBackend';
import { createTestDevice, signInDevice } from './testDevice';

export type Interceptor = (request: Request, forwardRequest: () => Promise<Response>) => Promise<Response>;

/** Its clock is later than any device's, so it clamps no timestamp. */
export function createBackupBackend() {
  return createFakeBackend({ clock: createTestClock(Date.UTC(2030, 0)) });
}

/** Returns a signed-in device with backup on. It syncs only when the test says so. */
export async function createBackupDevice(backend: FakeBackend, overrides: Partial<Services> = {}) {
  let interceptor: Interceptor | null = null;
  const services = await createTestDevice(
    (request) => (interceptor ? interceptor(request, () => backend.fetch(request)) : backend.fetch(request)),
    overrides,
  );
  await signInDevice(services, backend);
  const settingsStore = await loadSettingsStore(createMemoryKeyValueStorage());
  const documentRegistry = createDocumentRegistry(services);
  const createStore = () => createBackupStore(services, settingsStore, documentRegistry);
  await createStore().getState().enableBackup();

  /** Syncs with a new store, as after a restart, and returns that store's final state. */
  async function syncNow(requestInterceptor: Interceptor | null = null) {
    interceptor = requestInterceptor;
    const store = createStore();
    await store.getState().syncNow();
    const finalState = store.getState();
    finalState.cancelSync();
    interceptor = null;
    return finalState;
  }

  return { ...services, settingsStore, documentRegistry, createStore, syncNow };
}

export type BackupDevice = Awaited<ReturnType<typeof createBackupDevice>>;

export async function syncInOrder(...devices: BackupDevice[]) {
  for (const device of devices) await device.syncNow();
}

/** Returns two devices that both hold one note of two pages. */
export async function setUpSharedNote() {
  const backend = createBackupBackend();
  const [tablet, phone] = [await createBackupDevice(backend), await createBackupDevice(backend)];
  const { document, pages } = await createTestNote(tablet, { pageCount: 2 });
  await syncInOrder(tablet, phone);
  return { backend, tablet, phone, document, pages };
}

/** Stores a document whose file has three chunks. */
export async function createLargeDocument(device: Services, pageFields: Partial<Page> = {}) {
  const filePath = await storeBytes(device, randomBytes(2.5 * CHUNK_SIZE_BYTES), 'pdf');
  const fields = { id: 'book', title: 'Book', kind: 'pdf', filePath, folderId: null, sourcePaperId: null } as const;
  await createDocument(device, fields, { pages: [{ ...buildPage('book', 0), ...pageFields }] });
}

export const getServerBackup = (backend: FakeBackend) => [...backend.state.backupsByAccountId.values()][0]!;

export async function drawStroke(device: Services, page: Page) {
  const stroke = buildStroke(page.id, { id: device.createId() });
  await applyDocumentEdit(device, { documentId: page.documentId, before: {}, after: { strokes: [stroke] } });
  return stroke;
}

/** Reads everything that backup must make equal on all devices. */
export async function readLibrary({ database }: Services) {
  const documentRows = await database.select().from(documents).orderBy(documents.id);
  const readDocument = async (row) => {
    const pages = await listPages(database, row.id);
    const annotations = await listAnnotations(
      database,
      pages.map((page) => page.id),
    );
    return {
      id: row.id,
      ...documentMetadataSchema.parse(row),
      pages,
      ...annotations,
      ...(await listAttachments(database, row.id)),
    };
  };
  return {
    documents: await Promise.all(documentRows.map(readDocument)),
    folders: await database.select().from(folders).orderBy(folders.id),
    omrSessions: await database.select().from(omrSessions).orderBy(omrSessions.id),
    reviewRatings: await database.select().from(reviewRatings).orderBy(reviewRatings.id),
  };
}

export async function countStrokesByTitle(device: Services) {
  const library = await readLibrary(device);
  return Object.fromEntries(library.documents.map(({ title, strokes }) => [title, strokes.length]));
}

/** Applies `interceptor` to requests that start with `route`, such as "PUT /backup/chunks". */
export function interceptRoute(route: string, interceptor: Interceptor): Interceptor {
  return (request, forwardRequest) =>
    `${request.method} ${new URL(request.url).pathname}`.startsWith(route)
      ? interceptor(request, forwardRequest)
      : forwardRequest();
}

/** Draws one stroke before the first request that starts with `route` is forwarded. */
export function drawDuringRequest(route: string, device: Services, page: Page): Interceptor {
  let hasDrawn = false;
  return interceptRoute(route, async (_request, forwardRequest) => {
    if (!hasDrawn) await drawStroke(device, page);
    hasDrawn = true;
    return forwardRequest();
  });
}

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('the request was dropped'));

export const dropResponse: Interceptor = async (_request, forwardRequest) => {
  await forwardRequest();
  throw new TypeError('the response was dropped');
};

/** Forwards `requestCount` requests, and gives every later one to `interceptor`. */
export function interceptAfter(requestCount: number, interceptor: Interceptor): Interceptor {
  let remainingCount = requestCount;
  return (request, forwardRequest) => (remainingCount-- > 0 ? forwardRequest() : interceptor(request, forwardRequest));
}

export async function countSyncRequests(device: BackupDevice, route: string) {
  const interceptor = jest.fn((_request, forwardRequest) => forwardRequest());
  await device.syncNow(interceptRoute(route, interceptor));
  return interceptor.mock.calls.length;
}
