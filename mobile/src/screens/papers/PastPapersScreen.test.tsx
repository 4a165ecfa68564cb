import { act, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestServices } from '../../../test/testServices';
import { ApiError, type ApiErrorCode } from '../../api/apiError';
import { DownloadsProvider } from '../../contexts/DownloadsContext';
import { replaceCatalogue } from '../../db/repositories/pastPaperRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { createDocument } from '../../services/documents/createDocument';
import { moveToTrash } from '../../services/library/trash';
import { PastPapersScreen } from './PastPapersScreen';

const DOCUMENT_ID = 'downloaded-copy';

function buildPaper(id: string): PastPaper {
  return {
    id,
    title: id,
    category: 'csat',
    year: 2026,
    questionCount: 20,
    choiceCount: 5,
    answerKey: null,
    fileUrl: `/files/${id}.pdf`,
    sizeBytes: 1000,
  };
}

/** Renders the screen signed in, with "korean" downloaded and "english" only cached. */
async function renderScreen(serverResponse: PastPaper[] | ApiErrorCode) {
  const services = await createTestServices();
  jest.spyOn(services.apiClient, 'sendRequest').mockImplementation(async () => {
    if (typeof serverResponse === 'string') throw new ApiError(serverResponse, 'injected failure');
    return { data: serverResponse, response: new Response() };
  });
  await services.sessionStore.getState().startSession({ token: 'token', account: { id: '1', email: 'a@example.com' } });
  await replaceCatalogue(services.database, [buildPaper('korean'), buildPaper('english')], null);
  await createDocument(
    services,
    { id: DOCUMENT_ID, title: 'korean', kind: 'pastPaper', sourcePaperId: 'korean', folderId: null, filePath: null },
    {},
  );
  await renderWithRuntime(
    <DownloadsProvider>
      <PastPapersScreen />
    </DownloadsProvider>,
    { services },
  );
  await screen.findByRole('button', { name: 'Open: korean' });
  return services;
}

test('lists only downloaded papers when the server is unreachable', async () => {
  await renderScreen('unreachable');

  await screen.findByText('Can’t reach Galpi. Showing downloaded papers only.');
  expect(screen.queryByText('english')).toBeNull();
});

test('lists the cached catalogue with a warning after a server error', async () => {
  await renderScreen('server_error');

  await screen.findByText(/The list couldn’t be updated/);
  expect(screen.getByText('english')).toBeOnTheScreen();
});

test('keeps an unpublished paper in the list only when it is downloaded', async () => {
  await renderScreen([buildPaper('history')]);

  await screen.findByText('history');
  expect(screen.getByText('korean')).toBeOnTheScreen();
  expect(screen.queryByText('english')).toBeNull();
});

test('offers to restore a copy that is in Trash', async () => {
  const services = await renderScreen([buildPaper('korean')]);

  await act(() => moveToTrash(services, { folderIds: [], documentIds: [DOCUMENT_ID] }));

  expect(await screen.findByRole('button', { name: 'Restore: korean' })).toBeOnTheScreen();
});
