import { act } from '@testing-library/react-native';
import { buildOmrSetup } from '../../../../test/omrFixtures';
import { renderWithRuntime } from '../../../../test/renderWithRuntime';
import { createTestServices } from '../../../../test/testServices';
import { showToast } from '../../../components/ToastHost';
import { startOmrSession } from '../../../services/omr/startOmrSession';
import { SessionStoreProvider } from '../SessionContext';
import { ExamTimer } from './ExamTimer';

jest.mock('../../../components/ToastHost', () => ({ showToast: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

test.each([
  [59, []],
  [60, ['5 minutes left']],
  [65, ['5 minutes left']],
])('after %i seconds, a 6-minute timer has shown the warnings %j', async (elapsedSec, expectedMessages) => {
  const services = await createTestServices();
  const session = await startOmrSession(services, buildOmrSetup({ durationSec: 360 }));
  jest.useFakeTimers();
  await renderWithRuntime(
    <SessionStoreProvider initialSession={session}>
      <ExamTimer />
    </SessionStoreProvider>,
    { services },
  );

  for (let second = 0; second < elapsedSec; second += 1) {
    services.clock.advanceTime(1000);
    await act(async () => jest.advanceTimersByTime(1000));
  }

  expect(jest.mocked(showToast).mock.calls.map(([toast]) => toast.message)).toEqual(expectedMessages);
});
