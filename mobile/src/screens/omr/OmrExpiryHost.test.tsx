import { waitFor } from '@testing-library/react-native';
import { createNumberedLines, typesetLines } from '../../../test/examLayout';
import { createTestPdfDocument } from '../../../test/fakePdfClient';
import { buildOmrSetup } from '../../../test/omrFixtures';
import { renderWithRuntime } from '../../../test/renderWithRuntime';
import { createTestServices } from '../../../test/testServices';
import { findOmrSession } from '../../db/repositories/omrSessionRepository';
import { startOmrSession } from '../../services/omr/startOmrSession';
import { OmrExpiryHost } from './OmrExpiryHost';

test('stores the question locations of a sheet that the timer submits', async () => {
  const services = await createTestServices();
  const pages = [{ runs: typesetLines(createNumberedLines(1, 2, 3)) }];
  const { document } = await createTestPdfDocument(services, { pages });
  const { id } = await startOmrSession(services, buildOmrSetup({ documentId: document.id, durationSec: 60 }));
  services.clock.advanceTime(60_000);

  await renderWithRuntime(<OmrExpiryHost />, { services });

  await waitFor(async () => expect((await findOmrSession(services.database, id))?.questionLocations).toHaveLength(3));
});
