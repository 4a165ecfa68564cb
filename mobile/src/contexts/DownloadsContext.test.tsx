import { waitFor } from '@testing-library/react-native';
import { renderWithRuntime } from '../../test/renderWithRuntime';
import { createTestServices } from '../../test/testServices';
import { findPastPaper, replaceCatalogue } from '../db/repositories/pastPaperRepository';
import type { PastPaper } from '../domain/entities/pastPaper';
import { DownloadsProvider } from './DownloadsContext';

const CACHED_PAPER: PastPaper = {
  id: 'korean',
  title: 'Korean',
  category: 'csat',
  year: 2026,
  questionCount: 1,
  choiceCount: 5,
  answerKey: [1],
  fileUrl: '/files/korean.pdf',
  sizeBytes: 1000,
};

test('receives a corrected answer key at launch', async () => {
  const services = await createTestServices();
  await services.sessionStore.getState().startSession({ token: 'token', account: { id: '1', email: 'a@example.com' } });
  await replaceCatalogue(services.database, [CACHED_PAPER], null);
  const data = [{ ...CACHED_PAPER, answerKey: [2] }];
  jest.spyOn(services.apiClient, 'sendRequest').mockResolvedValue({ data, response: new Response() });

  await renderWithRuntime(<DownloadsProvider>{null}</DownloadsProvider>, { services });

  await waitFor(async () => expect(await findPastPaper(services.database, 'korean')).toMatchObject({ answerKey: [2] }));
});
