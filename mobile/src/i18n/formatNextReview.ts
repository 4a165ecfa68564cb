import { isTomorrow } from 'date-fns/isTomorrow';
import type { i18n as I18n } from 'i18next';
import type { ReviewCard } from '../domain/review/reviewQueue';
import { formatDay } from './formatters';

/** Returns text such as "Next: 3 questions tomorrow", or null when `upcomingCards` is empty. */
export function formatNextReview(upcomingCards: readonly ReviewCard[], i18n: I18n): string | null {
  const dueAt = upcomingCards[0]?.schedule.dueAt;
  if (dueAt === undefined) return null;
  const count = upcomingCards.length;
  if (isTomorrow(dueAt)) return i18n.t('review.nextTomorrow', { count });
  return i18n.t('review.nextOnDay', { count, day: formatDay(dueAt, i18n) });
}
