import { buildMask, buildPage } from '../../test/fixtures';
import { openTestDocument } from '../../test/openTestDocument';
import { buildStroke } from '../../test/strokeFixtures';
import { deleteDocuments, updateDocument } from '../db/repositories/documentRepository';
import { PageLimitError } from '../domain/documentEdit';
import { MAX_PAGE_COUNT } from '../domain/entities/document';
import { applyDocumentEdit } from '../services/documents/applyDocumentEdit';

describe('edits', () => {
  test('displays an edit before it is saved', async () => {
    const { store, page, getDisplayedStrokes } = await openTestDocument();
    const stroke = buildStroke(page.id);
    store.applyEdit({ before: {}, after: { strokes: [stroke] } });
    expect(getDisplayedStrokes()).toEqual([stroke]);
  });

  test('saves an edit without being asked to', async () => {
    const { addStroke, readStoredStrokes } = await openTestDocument();
    const stroke = addStroke();
    expect(await readStoredStrokes()).toEqual([stroke]);
  });

  test('refuses an edit over the page limit before anything changes', async () => {
    const { store } = await openTestDocument();
    const pages = Array.from({ length: MAX_PAGE_COUNT }, (_, index) => buildPage(store.documentId, index));
    expect(() => store.applyEdit({ before: {}, after: { pages } })).toThrow(PageLimitError);
    expect(store.getState().canUndo).toBe(false);
  });

  test('keeps saving after an edit that annotates a deleted page', async () => {
    const { store, page } = await openTestDocument();
    store.applyEdit({ before: { pages: [page] }, after: {} });
    store.applyEdit({ before: {}, after: { masks: [buildMask(page.id)] } });
    expect(await store.flushEdits()).toBe(true);
  });
});

describe('undo', () => {
  test('restores an erased stroke to its original position in the stacking order', async () => {
    const { store, addStroke, getDisplayedStrokes } = await openTestDocument();
    const [first, second] = [addStroke(), addStroke()];
    store.applyEdit({ before: { strokes: [first] }, after: {} });
    store.undoEdit();
    expect(getDisplayedStrokes()).toEqual([first, second]);
  });

  test('saves a redone edit', async () => {
    const { store, addStroke, readStoredStrokes } = await openTestDocument();
    const stroke = addStroke();
    store.undoEdit();
    store.redoEdit();
    await store.flushEdits();
    expect(await readStoredStrokes()).toEqual([stroke]);
  });

  test('discards the redo history on a new edit', async () => {
    const { store, addStroke } = await openTestDocument();
    addStroke();
    store.undoEdit();
    addStroke();
    expect(store.getState().canRedo).toBe(false);
  });

  test.each([
    ['after', true],
    ['before', false],
  ])('restores the annotations of a deleted page, undone %s the deletion is saved', async (_timing, isSaved) => {
    const { store, page, releasePage, addStroke, getDisplayedStrokes, waitForDatabase } = await openTestDocument();
    const stroke = addStroke();
    await store.flushEdits();
    releasePage();
    store.applyEdit({ before: { pages: [page] }, after: {} });
    if (isSaved) await store.flushEdits();
    store.undoEdit();
    store.retainPages([page.id]);
    await waitForDatabase();
    expect(getDisplayedStrokes()).toEqual([stroke]);
  });
});

describe('loaded annotations', () => {
  test('evicts a page when its last user releases it', async () => {
    const { store, releasePage } = await openTestDocument();
    releasePage();
    expect(store.getState().annotationsByPageId.size).toBe(0);
  });

  test('keeps a page that another pane still retains', async () => {
    const { store, page, releasePage } = await openTestDocument();
    store.retainPages([page.id]);
    releasePage();
    expect(store.getState().annotationsByPageId.has(page.id)).toBe(true);
  });
});

describe('changes made elsewhere', () => {
  test('displays an edit that a service committed', async () => {
    const { services, store, page, getDisplayedStrokes } = await openTestDocument();
    const strokes = [buildStroke(page.id)];
    await applyDocumentEdit(services, { documentId: store.documentId, before: {}, after: { strokes } });
    expect(getDisplayedStrokes()).toEqual(strokes);
  });

  test('undoes an edit that a service committed', async () => {
    const { services, store, pages } = await openTestDocument();
    const { documentId } = store;
    await applyDocumentEdit(services, { documentId, before: {}, after: { pages: [buildPage(documentId, 0)] } });
    store.undoEdit();
    expect(store.getState().pages).toEqual(pages);
  });

  test('follows a move to Trash and a restore', async () => {
    const { services, store, waitForDatabase } = await openTestDocument();
    const statuses = [];
    for (const deletedAt of [1, null]) {
      await updateDocument(services.database, store.documentId, { deletedAt });
      services.events.emit('recordsChanged', ['document']);
      await waitForDatabase();
      statuses.push(store.getState().status);
    }
    expect(statuses).toEqual(['missing', 'ready']);
  });

  test('reports a permanently deleted document as missing, not as a failed save', async () => {
    const { services, store, addStroke } = await openTestDocument();
    await deleteDocuments(services.database, [store.documentId]);
    addStroke();
    await store.flushEdits();
    expect(store.getState()).toMatchObject({ status: 'missing', saveError: null });
  });
});

describe('registry', () => {
  test('gives both panes of one document the same store', async () => {
    const { registry, store } = await openTestDocument();
    expect(registry.getStore(store.documentId)).toBe(store);
  });

  test('closes a store once it is released and saved', async () => {
    const { registry, store, releaseStore, addStroke } = await openTestDocument();
    addStroke();
    releaseStore();
    await store.flushEdits();
    expect(registry.getStore(store.documentId)).not.toBe(store);
  });
});
