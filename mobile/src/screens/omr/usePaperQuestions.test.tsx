import { screen } from '@testing-library/react-native';
import { createNumberedLines, typesetLines } from '../../../test/examLayout';
import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildOmrSetup } from '../../../test/omrFixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestServices } from '../../../test/testServices';
import { findOmrSession } from '../../db/repositories/omrSessionRepository';
import { startOmrSession } from '../../services/omr/startOmrSession';
import { usePaperQuestions } from './usePaperQuestions';

test('stores the question locations although the screen closes immediately', async () => {
  const services = await createTestServices();
  const pages = [{ runs: typesetLines(createNumberedLines(1, 2, 3)) }];
  const { document } = await createTestPdfDocument(services, { pages });
  const session = await startOmrSession(services, buildOmrSetup({ documentId: document.id }));
  const sessionChange = new Promise((resolve) => services.events.on('recordsChanged', resolve));
  function ResultScreen() {
    usePaperQuestions(session, false);
    return null;
  }

  await renderWithRuntime(<ResultScreen />, { services });
  screen.unmount();
  await sessionChange;

  expect((await findOmrSession(services.database, session.id))?.questionLocations).toHaveLength(3);
});
