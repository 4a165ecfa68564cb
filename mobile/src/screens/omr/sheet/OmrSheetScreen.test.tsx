import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildOmrSetup } from '../../../../test/omrFixtures';
import { renderWithRuntime } from '../../../../test/renderWithRuntime';
import { createTestServices } from '../../../../test/testServices';
import { showToast } from '../../../components/ToastHost';
import { startOmrSession } from '../../../services/omr/startOmrSession';
import type { StackScreenProps } from '../../routes';
import { OmrSheetScreen } from './OmrSheetScreen';

jest.mock('../../../components/ToastHost', () => ({ showToast: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe.each([
  ['phone', 390],
  ['tablet', 1194],
])('a 6-minute sheet on a %s', (_deviceName, width) => {
  test.each([
    [59, []],
    [60, ['5 minutes left']],
    [65, ['5 minutes left']],
  ])('after %i seconds has shown the warnings %j', async (elapsedSec, expectedMessages) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width } });
    const services = await createTestServices();
    const session = await startOmrSession(services, buildOmrSetup({ durationSec: 360 }));
    const screenProps = { route: { params: { sessionId: session.id } } } as StackScreenProps<'OmrSheet'>;
    jest.useFakeTimers();
    await renderWithRuntime(<OmrSheetScreen {...screenProps} />, { services });
    await screen.findByRole('timer');

    for (let second = 0; second < elapsedSec; second += 1) {
      services.clock.advanceTime(1000);
      await act(async () => jest.advanceTimersByTime(1000));
    }

    expect(jest.mocked(showToast).mock.calls.map(([toast]) => toast.message)).toEqual(expectedMessages);
  });
});
