import { format } from 'date-fns/format';
import type { i18n as I18n } from 'i18next';
import { formatDay } from './formatters';

/** Returns "0:48", "27:40" or "1:20:00". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "Today, 14:32". */
export function formatDayAndTime(timestamp: number, i18n: I18n): string {
  return i18n.t('omr.dayAndTime', { day: formatDay(timestamp, i18n), time: format(timestamp, 'HH:mm') });
}
