import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePageSelection } from '../../domain/export/pageSelection';
import type { ExportSource } from '../../services/export/loadExportSource';
import type { ExportRequest } from './useExport';

export const PAGE_SCOPES = ['all', 'annotated', 'range'] as const;

interface ExportFields {
  scope: (typeof PAGE_SCOPES)[number];
  rangeText: string;
  includesAnnotations: boolean;
}

export interface ExportForm {
  fields: ExportFields;
  selectedPageCount: number;
  /** Null until the user submits an invalid range. */
  rangeError: string | null;
  updateFields(changes: Partial<ExportFields>): void;
  submitForm(): void;
}

export function useExportForm(
  { pages, annotatedPages }: ExportSource,
  onSubmit: (request: ExportRequest) => void,
): ExportForm {
  const { t } = useTranslation();
  const [fields, setFields] = useState<ExportFields>({ scope: 'all', rangeText: '', includesAnnotations: true });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rangeIndexes = parsePageSelection(fields.rangeText, pages.length);
  const rangePages = pages.filter((page) => rangeIndexes?.has(page.index));
  const selectedPages = { all: pages, annotated: annotatedPages, range: rangePages }[fields.scope];

  return {
    fields,
    selectedPageCount: selectedPages.length,
    rangeError: isSubmitted && !rangeIndexes ? t('pdfExport.rangeError', { pageCount: pages.length }) : null,
    updateFields(changes) {
      setFields({ ...fields, ...changes });
      setIsSubmitted(false);
    },
    submitForm() {
      setIsSubmitted(true);
      if (selectedPages.length > 0) onSubmit({ pages: selectedPages, includesAnnotations: fields.includesAnnotations });
    },
  };
}
