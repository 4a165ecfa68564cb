import { createExternalFile } from '../../test/externalFiles';
import { encodeFakePdf } from '../../test/fakePdfClient';
import { createTestServices } from '../../test/testServices';
import { createImportStore, type PasswordPrompt } from './importStore';

const PDF = encodeFakePdf({ pages: [{}] });
const ENCRYPTED_PDF = encodeFakePdf({ pages: [{}], password: 'secret' });

async function createImporter() {
  const services = await createTestServices({ reportError: jest.fn() });
  const store = createImportStore(services);
  const passwordPrompt = new Promise<PasswordPrompt>((resolve) =>
    store.subscribe((state) => state.passwordPrompt && resolve(state.passwordPrompt)),
  );

  function importFiles(...files: [name: string | null, bytes: Uint8Array][]) {
    const externalFiles = files.map(([name, bytes]) => createExternalFile(services, name, bytes));
    return store.getState().importFiles(externalFiles, { folderId: 'folder', defaultTitle: 'Imported PDF' });
  }

  return { services, store, importFiles, passwordPrompt };
}

test('returns the documents of a batch that succeeds, and empties it', async () => {
  const { store, importFiles } = await createImporter();

  expect(await importFiles(['Maths.pdf', PDF], [null, PDF])).toMatchObject([
    { title: 'Maths', folderId: 'folder' },
    { title: 'Imported PDF', folderId: 'folder' },
  ]);
  expect(store.getState().items).toEqual([]);
});

test('continues after a refused file, and keeps the batch for display', async () => {
  const { store, importFiles } = await createImporter();

  await importFiles(['Photo.pdf', Uint8Array.of(0xff, 0xd8)], ['Maths.pdf', PDF]);

  expect(store.getState().items.map((item) => item.status)).toMatchObject([
    { failure: 'notPdf' },
    { state: 'imported' },
  ]);
});

test('names a full disk as the failure', async () => {
  const { services, store, importFiles } = await createImporter();
  jest.spyOn(services.fileStorage, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await importFiles(['Maths.pdf', PDF]);

  expect(store.getState().items).toMatchObject([{ status: { failure: 'storageFull' } }]);
});

test('skips only the file whose password prompt is dismissed', async () => {
  const { importFiles, passwordPrompt } = await createImporter();
  const documents = importFiles(['Locked.pdf', ENCRYPTED_PDF], ['Maths.pdf', PDF]);

  (await passwordPrompt).submitPassword(null);

  expect(await documents).toMatchObject([{ title: 'Maths' }]);
});

test('cancels the dismissed batch and not the next one', async () => {
  const { services, store, importFiles } = await createImporter();
  void importFiles(['Cancelled.pdf', encodeFakePdf({ pages: [{}, {}] })]);

  store.getState().dismissBatch();

  expect(await importFiles(['Maths.pdf', PDF])).toMatchObject([{ title: 'Maths' }]);
  expect(await services.fileStorage.listFiles('files')).toHaveLength(1);
});
