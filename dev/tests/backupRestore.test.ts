import { incrementVersions } from '@galpi/mobile/src/db/repositories/recordVersionRepository';
import { reviewRatings } from '@galpi/mobile/src/db/schema/reviewRatings';
import { applyDocumentEdit } from '@galpi/mobile/src/services/documents/applyDocumentEdit';
import { createFolder } from '@galpi/mobile/src/services/library/createFolder';
import { deletePermanently } from '@galpi/mobile/src/services/library/deletePermanently';
import { listTrashEntries, moveToTrash } from '@galpi/mobile/src/services/library/trash';
import { storeBytes } from '@galpi/mobile/src/services/storedFiles';
import { createTestPdfDocument } from '@galpi/mobile/test/fakePdfClient';
import { buildClip, buildMask } from '@galpi/mobile/test/fixtures';
import { buildStroke } from '@galpi/mobile/test/strokeFixtures';
import {
  countStrokesByTitle,
  countSyncRequests,
  drawStroke,
  readLibrary,
  setUpSharedNote,
  syncInOrder,
} from './support/backupDevice';
import { signInDevice } from './support/testDevice';

function buildEveryRecordKind({ id: pageId, documentId }, imagePath) {
  return {
    strokes: [buildStroke(pageId)],
    memos: [{ ...buildMask(pageId), text: '광합성', color: '#17181A', fontSize: 12 }],
    clips: [buildClip(pageId, { imagePath })],
    links: [{ ...buildMask(pageId), targetDocId: documentId, targetPageId: pageId }],
    masks: [buildMask(pageId)],
    bookmarks: [{ id: 'bookmark', pageId, createdAt: 1 }],
    outlineEntries: [{ id: 'entry', documentId, targetPageId: pageId, title: '1장', depth: 0, sortOrder: 0 }],
    lectureLinks: [{ id: 'lecture', documentId, title: '1강', url: 'https://example.com/1', createdAt: 1 }],
  };
}

describe('another device receives', () => {
  test('every kind of document content', async () => {
    const { tablet, phone, document, pages } = await setUpSharedNote();
    const after = buildEveryRecordKind(pages[0], await storeBytes(tablet, Uint8Array.of(1, 2, 3), 'png'));
    await applyDocumentEdit(tablet, { documentId: document.id, before: {}, after });
    await syncInOrder(tablet, phone);
    expect((await readLibrary(phone)).documents).toMatchObject([after]);
  });

  test('the bytes of a PDF', async () => {
    const { tablet, phone } = await setUpSharedNote();
    const { document } = await createTestPdfDocument(tablet, { pages: [{}] });
    await syncInOrder(tablet, phone);
    expect(await phone.fileStorage.readBytes(document.filePath)).toEqual(
      await tablet.fileStorage.readBytes(document.filePath),
    );
  });

  test('a changed page order', async () => {
    const { tablet, phone, document, pages } = await setUpSharedNote();
    await applyDocumentEdit(tablet, {
      documentId: document.id,
      before: { pages: [pages[0]] },
      after: { pages: [{ ...pages[0], index: 1 }] },
    });
    await syncInOrder(tablet, phone);
    expect((await readLibrary(phone)).documents[0].pages.map((page) => page.id)).toEqual([pages[1].id, pages[0].id]);
  });

  test('the erasure of the last stroke on a page', async () => {
    const { tablet, phone, document, pages } = await setUpSharedNote();
    const stroke = await drawStroke(tablet, pages[0]);
    await syncInOrder(tablet, phone);
    await applyDocumentEdit(tablet, { documentId: document.id, before: { strokes: [stroke] }, after: {} });
    await syncInOrder(tablet, phone);
    expect(await countStrokesByTitle(phone)).toEqual({ Note: 0 });
  });

  test('the contents of Trash', async () => {
    const { tablet, phone, document } = await setUpSharedNote();
    const folder = await createFolder(tablet, { name: 'Biology', parentId: null });
    await moveToTrash(tablet, { folderIds: [folder.id], documentIds: [document.id] });
    await syncInOrder(tablet, phone);
    expect(await listTrashEntries(phone.database)).toHaveLength(2);
  });

  test('a permanent deletion', async () => {
    const { tablet, phone, document } = await setUpSharedNote();
    await moveToTrash(tablet, { folderIds: [], documentIds: [document.id] });
    await deletePermanently(tablet, await listTrashEntries(tablet.database));
    await syncInOrder(tablet, phone);
    expect((await readLibrary(phone)).documents).toEqual([]);
  });

  test('review ratings', async () => {
    const { tablet, phone } = await setUpSharedNote();
    const rating = { id: 'rating', clipId: 'clip', grade: 'good', ratedAt: 1 } as const;
    await tablet.database.insert(reviewRatings).values(rating);
    await incrementVersions(tablet.database, 'reviewRating', [rating.id]);
    await syncInOrder(tablet, phone);
    expect((await readLibrary(phone)).reviewRatings).toMatchObject([rating]);
  });
});

describe('transfer size', () => {
  async function setUpAnnotatedPdf() {
    const { tablet, phone } = await setUpSharedNote();
    const { pages } = await createTestPdfDocument(tablet, { pages: [{}, {}, {}] });
    for (const page of pages) await drawStroke(tablet, page);
    await syncInOrder(tablet, phone);
    return { tablet, phone, pages };
  }

  test('one stroke uploads one chunk', async () => {
    const { phone, pages } = await setUpAnnotatedPdf();
    await drawStroke(phone, pages[1]);
    expect(await countSyncRequests(phone, 'PUT /backup/chunks')).toBe(1);
  });

  test('one stroke downloads one chunk', async () => {
    const { tablet, phone, pages } = await setUpAnnotatedPdf();
    await drawStroke(tablet, pages[1]);
    await tablet.syncNow();
    expect(await countSyncRequests(phone, 'GET /backup/chunks')).toBe(1);
  });

  test('an unchanged library commits nothing', async () => {
    const { phone } = await setUpAnnotatedPdf();
    expect(await countSyncRequests(phone, 'PUT')).toBe(0);
  });
});

describe('consent', () => {
  test('sends nothing while backup is off', async () => {
    const { tablet } = await setUpSharedNote();
    tablet.settingsStore.setState({ backupOn: false });
    expect(await countSyncRequests(tablet, '')).toBe(0);
  });

  test('sends nothing while signed out', async () => {
    const { tablet } = await setUpSharedNote();
    await tablet.sessionStore.getState().endSession();
    expect(await countSyncRequests(tablet, '')).toBe(0);
  });

  test('turns backup off without a request when another account signs in', async () => {
    const { backend, tablet } = await setUpSharedNote();
    await signInDevice(tablet, backend, 'sibling@example.com');
    expect(await countSyncRequests(tablet, '')).toBe(0);
    expect(tablet.settingsStore.getState().backupOn).toBe(false);
  });

  test('uploads the library to another account after confirmation', async () => {
    const { backend, tablet } = await setUpSharedNote();
    await signInDevice(tablet, backend, 'sibling@example.com');
    await tablet.createStore().getState().enableBackup();
    expect(await countSyncRequests(tablet, 'PUT /backup/documents')).toBe(1);
  });
});
