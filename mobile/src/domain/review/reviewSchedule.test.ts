import { millisecondsInDay } from 'date-fns/constants';
import { REVIEW_GRADES } from '../entities/reviewRating';
import { deriveSchedule, getIntervalDays } from './reviewSchedule';

const getDayTime = (dayIndex: number) => Date.UTC(2027, 0, 4 + dayIndex, 9);
const CREATED_AT = getDayTime(0);
const TWO_REVIEWS = [
  { grade: 'good', time: getDayTime(0) },
  { grade: 'hard', time: getDayTime(3) },
] as const;

test('a new card is due when it is created', () => {
  expect(deriveSchedule(CREATED_AT, []).dueAt).toBe(CREATED_AT);
});

test('a better grade gives a new card a longer interval, in whole days', () => {
  const schedule = deriveSchedule(CREATED_AT, []);
  expect(REVIEW_GRADES.map((grade) => getIntervalDays(schedule, grade, CREATED_AT))).toEqual([1, 2, 3, 8]);
});

test.each(REVIEW_GRADES)('the grade %s gives the interval that was previewed', (grade) => {
  const time = getDayTime(10);
  const intervalDays = getIntervalDays(deriveSchedule(CREATED_AT, TWO_REVIEWS), grade, time);
  const { dueAt } = deriveSchedule(CREATED_AT, [...TWO_REVIEWS, { grade, time }]);
  expect(dueAt).toBe(time + intervalDays * millisecondsInDay);
});

test('the order in which ratings arrive does not matter', () => {
  expect(deriveSchedule(CREATED_AT, [...TWO_REVIEWS].reverse())).toEqual(deriveSchedule(CREATED_AT, TWO_REVIEWS));
});

test('previews an interval when the last rating is in the future', () => {
  expect(getIntervalDays(deriveSchedule(CREATED_AT, TWO_REVIEWS), 'good', getDayTime(1))).toBeGreaterThan(0);
});
