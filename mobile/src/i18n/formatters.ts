import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import type { i18n as I18n } from 'i18next';

const SIZE_UNITS = ['KB', 'MB', 'GB'];

export function getDateLocale({ language }: I18n): Locale {
  return language === 'ko' ? ko : enGB;
}

/** Returns "Today", "Yesterday" or "6 Jan". */
export function formatDayWithoutYear(timestamp: number, i18n: I18n): string {
  if (isToday(timestamp)) return i18n.t('common.today');
  if (isYesterday(timestamp)) return i18n.t('common.yesterday');
  const dayPattern = i18n.language === 'ko' ? 'MMM do' : 'd MMM';
  return format(timestamp, dayPattern, { locale: getDateLocale(i18n) });
}

/** Returns "Today", "Yesterday", "6 Jan" or "29 Dec 2025". */
export function formatDay(timestamp: number, i18n: I18n): string {
  if (isThisYear(timestamp) || isYesterday(timestamp)) return formatDayWithoutYear(timestamp, i18n);
  return format(timestamp, 'PP', { locale: getDateLocale(i18n) });
}

/** Returns "320 KB", "8.1 MB" or "2 GB". */
export function formatFileSize(byteCount: number): string {
  let size = byteCount / 1024;
  let unitIndex = 0;
  while (size >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
    size /= 1024;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}
