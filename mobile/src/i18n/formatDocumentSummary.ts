import type { i18n as I18n } from 'i18next';
import type { Document } from '../domain/entities/document';
import { formatDay } from './formatters';

/** Returns the page count and the last opened date, such as "14 pages · Today". */
export function formatDocumentSummary({ pageCount, lastOpenedAt }: Document, i18n: I18n): string {
  const day = lastOpenedAt === null ? i18n.t('library.notOpened') : formatDay(lastOpenedAt, i18n);
  return `${i18n.t('common.pageCount', { count: pageCount })} · ${day}`;
}
