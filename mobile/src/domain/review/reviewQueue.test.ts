import { buildReviewQueue, type ReviewCard } from './reviewQueue';

const getLocalTime = (day: number, hour: number) => new Date(2027, 0, day, hour).getTime();
const buildCard = (day: number, hour: number) => ({ schedule: { dueAt: getLocalTime(day, hour) } }) as ReviewCard;
const MORNING = getLocalTime(10, 8);

test('a card that falls due this evening is due in the morning', () => {
  expect(buildReviewQueue([buildCard(10, 23), buildCard(11, 0)], MORNING).dueCards).toEqual([buildCard(10, 23)]);
});

test('the card that is most overdue comes first', () => {
  expect(buildReviewQueue([buildCard(9, 8), buildCard(2, 8)], MORNING).dueCards[0]).toEqual(buildCard(2, 8));
});

test('the upcoming cards are those of the next day that has any', () => {
  const cards = [buildCard(10, 8), buildCard(13, 8), buildCard(13, 20), buildCard(14, 8)];
  expect(buildReviewQueue(cards, MORNING).upcomingCards).toEqual(cards.slice(1, 3));
});
