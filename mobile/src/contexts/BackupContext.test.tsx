import { waitFor } from '@testing-library/react-native';
import { createTestNote } from '../../test/fixtures';
import { renderWithRuntime } from '../../test/renderWithRuntime';
import { createTestServices } from '../../test/testServices';
import { findDocument } from '../db/repositories/documentRepository';
import { saveRemoteChange } from '../db/repositories/remoteChangeRepository';
import { resetSyncAccount } from '../db/repositories/syncAccountRepository';
import { updateSyncState } from '../db/repositories/syncedRecordRepository';
import { EMPTY_MANIFEST } from '../domain/backup/backupRecord';
import { BackupProvider } from './BackupContext';
import { DocumentRegistryProvider } from './DocumentRegistryProvider';

jest.mock('../api/revisionSocket', () => ({ openRevisionSocket: () => jest.fn() }));

const ACCOUNT = { id: 'account', email: 'student@example.com' };
const EMPTY_CHANGE_PAGE = { syncEpoch: 'epoch', records: [], hasMore: false, usedBytes: 0, quotaBytes: 0 };

/** Renders the provider over a library whose one note is backed up, and waits for the sync at launch. */
async function renderSyncedLibrary() {
  const services = await createTestServices();
  const { database } = services;
  const { document } = await createTestNote(services);
  await services.sessionStore.getState().startSession({ token: 'token', account: ACCOUNT });
  await resetSyncAccount(database, { accountId: ACCOUNT.id, email: ACCOUNT.email, syncEpoch: 'epoch' });
  await updateSyncState(database, { kind: 'document', recordId: document.id }, { baseRevision: 1, syncedVersion: 1 });
  jest
    .spyOn(services.apiClient, 'sendRequest')
    .mockResolvedValue({ data: EMPTY_CHANGE_PAGE, response: new Response() });

  const { settingsStore } = await renderWithRuntime(
    <DocumentRegistryProvider>
      <BackupProvider>{null}</BackupProvider>
    </DocumentRegistryProvider>,
    { services, platform: { apiUrl: 'https://api.galpi.test' }, settings: { backupOn: true } },
  );
  await waitFor(() => expect(settingsStore.getState().lastSyncAt).not.toBeNull());
  return { ...services, documentId: document.id };
}

test('applies a deferred deletion when its document is closed', async () => {
  const { database, events, documentId } = await renderSyncedLibrary();
  const tombstone = { revision: 2, updatedAt: 1, metadata: null, manifest: EMPTY_MANIFEST };
  await saveRemoteChange(database, { kind: 'document', id: documentId, ...tombstone });

  events.emit('documentClosed', { documentId });

  await waitFor(async () => expect(await findDocument(database, documentId)).toBeNull());
});
