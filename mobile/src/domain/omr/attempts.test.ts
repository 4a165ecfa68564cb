import { buildOmrSession } from '../../../test/omrFixtures';
import { selectChartAttempts } from './attempts';

const CURRENT_ATTEMPT = buildOmrSession({ score: 80, startedAt: 2000, sectionKey: 'second-chapter' });
const EARLIER_ATTEMPT = { ...CURRENT_ATTEMPT, score: 60, startedAt: 1000 };

test('charts the attempts at the same questions, oldest first', () => {
  const attempts = selectChartAttempts([CURRENT_ATTEMPT, EARLIER_ATTEMPT], CURRENT_ATTEMPT);
  expect(attempts).toEqual([EARLIER_ATTEMPT, CURRENT_ATTEMPT]);
});

test('leaves out an attempt at another chapter with the same numbers', () => {
  const otherAttempt = { ...EARLIER_ATTEMPT, sectionKey: 'first-chapter' };
  expect(selectChartAttempts([CURRENT_ATTEMPT, otherAttempt], CURRENT_ATTEMPT)).toEqual([CURRENT_ATTEMPT]);
});
