import { buildOmrSetup } from '../../../test/omrFixtures';
import { createTestServices } from '../../../test/testServices';
import { findOmrSession } from '../../db/repositories/omrSessionRepository';
import { startExpiryScheduler } from './expiryScheduler';
import { startOmrSession } from './startOmrSession';

const TIMED_SETUP = buildOmrSetup({ durationSec: 90 });

function createTimedServices() {
  return createTestServices({ clock: { getTime: () => Date.now() } });
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test.each([
  [89_999, 'inProgress'],
  [90_000, 'submitted'],
])('after %i ms, a 90-second sheet is %s', async (elapsedMs, expectedState) => {
  const services = await createTimedServices();
  startExpiryScheduler(services, jest.fn());
  const { id } = await startOmrSession(services, TIMED_SETUP);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect((await findOmrSession(services.database, id))?.state).toBe(expectedState);
});

test('a sheet that expired before launch is submitted as of its deadline', async () => {
  const services = await createTimedServices();
  await startOmrSession(services, TIMED_SETUP);
  jest.setSystemTime(3_600_000);
  const onExpire = jest.fn();

  await startExpiryScheduler(services, onExpire).checkDeadlines();

  expect(onExpire.mock.calls).toMatchObject([[{ submittedBy: 'timer', submittedAt: 90_000 }]]);
});

test('a submission that fails is retried', async () => {
  const services = { ...(await createTimedServices()), reportError: jest.fn() };
  const { id } = await startOmrSession(services, TIMED_SETUP);
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));
  startExpiryScheduler(services, jest.fn());

  await jest.advanceTimersByTimeAsync(100_000);

  expect((await findOmrSession(services.database, id))?.state).toBe('submitted');
});
