import { buildMask, buildPage } from '../../test/fixtures';
import { openTestDocument } from '../../test/openTestDocument';
import { buildStroke } from '../../test/strokeFixtures';
import { createSqlExecutor, createTestDatabase } from '../../test/testDatabase';
import type { ExecuteSql } from '../db/database';
import { listAnnotations } from '../db/repositories/annotationRepository';
import { isStorageFullError } from '../domain/storageErrors';
import { writeDocumentEdit } from '../services/documents/applyDocumentEdit';
import { SAVE_RETRY_DELAY_MS } from '../services/documents/saveQueue';
import type { ContentChange } from './documentState';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Opens a document with one saved stroke, and one that a full disk has refused. */
async function openWithFullDisk() {
  const executeSql = await createSqlExecutor();
  const disk = { isFull: false };
  const context = await openTestDocument(async (sql, parameters) => {
    if (disk.isFull && sql.startsWith('insert into "strokes"')) throw new Error('database or disk is full');
    return executeSql(sql, parameters);
  });
  const { services, store } = context;
  const savedStroke = context.addStroke();
  await store.flushEdits();
  disk.isFull = true;
  const unsavedStroke = context.addStroke();
  await store.flushEdits();

  async function replaceDocument(change: ContentChange) {
    const { documentId } = store;
    await writeDocumentEdit(services.database, { ...change, documentId }, 1);
    services.events.emit('documentReplaced', { documentId });
    await context.waitForDatabase();
  }

  return { ...context, disk, savedStroke, unsavedStroke, replaceDocument };
}

describe('when the disk is full', () => {
  test('exposes the cause', async () => {
    const { store } = await openWithFullDisk();
    expect(isStorageFullError(store.getState().saveError)).toBe(true);
  });

  test('returns the cause to a caller that flushes every document', async () => {
    const { registry } = await openWithFullDisk();
    expect(isStorageFullError(await registry.flushAllEdits())).toBe(true);
  });

  test('leaves the stored ink intact', async () => {
    const { savedStroke, readStoredStrokes } = await openWithFullDisk();
    expect(await readStoredStrokes()).toEqual([savedStroke]);
  });

  test('displays the unsaved ink again after its page was evicted', async () => {
    const { store, page, releasePage, waitForDatabase, getDisplayedStrokes, unsavedStroke } = await openWithFullDisk();
    releasePage();
    store.retainPages([page.id]);
    await waitForDatabase();
    expect(getDisplayedStrokes()).toContain(unsavedStroke);
  });

  test('retries after the reader has closed', async () => {
    const { disk, releaseStore, waitForDatabase, readStoredStrokes, unsavedStroke } = await openWithFullDisk();
    releaseStore();
    disk.isFull = false;
    jest.advanceTimersByTime(SAVE_RETRY_DELAY_MS);
    await waitForDatabase();
    expect(await readStoredStrokes()).toContainEqual(unsavedStroke);
  });

  test('clears the error when a flush succeeds', async () => {
    const { disk, registry, store } = await openWithFullDisk();
    disk.isFull = false;
    await registry.flushAllEdits();
    expect(store.getState().saveError).toBeNull();
  });
});

describe('when backup replaces the document', () => {
  test('displays the new rows together with the unsaved ink', async () => {
    const { store, page, replaceDocument, savedStroke, unsavedStroke } = await openWithFullDisk();
    const masks = [buildMask(page.id)];
    await replaceDocument({ before: {}, after: { masks } });
    expect(store.getState().annotationsByPageId.get(page.id)).toMatchObject({
      masks,
      strokes: [savedStroke, unsavedStroke],
    });
  });

  test('drops an undo entry that would delete the only remaining page', async () => {
    const { services, store, pages } = await openTestDocument();
    const { documentId } = store;
    store.applyEdit({ before: {}, after: { pages: [buildPage(documentId, 0)] } });
    await store.flushEdits();
    await writeDocumentEdit(services.database, { documentId, before: { pages }, after: {} }, 1);
    await store.loadDocument();
    store.undoEdit();
    expect(store.getState()).toMatchObject({ pages: [{ index: 0 }], canUndo: false });
  });

  test('brings back a deleted page that has unsaved ink', async () => {
    const { disk, store, page, replaceDocument, readStoredStrokes, unsavedStroke } = await openWithFullDisk();
    await replaceDocument({ before: { pages: [page] }, after: {} });
    disk.isFull = false;
    await store.flushEdits();
    expect(await readStoredStrokes()).toEqual([unsavedStroke]);
  });
});

test('displays the other ink of a page that has a damaged stroke', async () => {
  const { store, page, addStroke, getDisplayedStrokes } = await openTestDocument();
  const intactStroke = addStroke();
  store.applyEdit({ before: {}, after: { strokes: [{ ...buildStroke(page.id), points: new Uint8Array(20) }] } });
  await store.flushEdits();
  await store.loadDocument();
  expect(getDisplayedStrokes()).toEqual([intactStroke]);
});

test.each([
  [50, 'insert into "strokes"'],
  [50, 'COMMIT'],
  [51, 'select'],
])('reopens with %i strokes when the 51st save is killed at its %s statement', async (expectedCount, statement) => {
  const executeSql = await createSqlExecutor();
  let fatalStatement: string | null = null;
  const executeUntilKilled: ExecuteSql = (sql, parameters) =>
    fatalStatement && sql.startsWith(fatalStatement) ? new Promise(() => undefined) : executeSql(sql, parameters);
  const { page, addStroke, waitForDatabase } = await openTestDocument(executeUntilKilled);
  for (let count = 0; count < 50; count += 1) addStroke();
  await waitForDatabase();
  fatalStatement = statement;
  addStroke();
  await waitForDatabase();

  // On the next launch SQLite rolls back whatever transaction was open.
  await executeSql('SAVEPOINT recovery; ROLLBACK', []);
  const { strokes } = await listAnnotations(await createTestDatabase(executeSql), [page.id]);
  expect(strokes).toHaveLength(expectedCount);
});
