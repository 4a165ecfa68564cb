import type { TFunction } from 'i18next';
import type { ClipSource } from '../domain/clips/clipSource';

/** Returns a label such as "Practice paper 3 · p. 3 · No. 12". */
export function formatSourceLabel({ title, pageNumber, questionNumber }: ClipSource, t: TFunction): string {
  const pageLabel = t('clips.sourcePage', { title, pageNumber });
  return questionNumber === null ? pageLabel : `${pageLabel} · ${t('clips.questionNumber', { questionNumber })}`;
}
