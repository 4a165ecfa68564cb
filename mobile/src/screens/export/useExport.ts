import { useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import type { Page } from '../../domain/entities/page';
import { isPdfError } from '../../domain/pdfError';
import { isStorageFullError } from '../../domain/storageErrors';
import { describePageGraphics } from '../../rendering/describePageGraphics';
import {
  deleteExportedFiles,
  type ExportedFile,
  exportPages,
  PageTooLargeError,
  planExport,
} from '../../services/export/exportPages';
import type { ExportSource } from '../../services/export/loadExportSource';
import { pageFontsQuery } from '../../stores/pageFontsQuery';

export interface ExportRequest {
  pages: readonly Page[];
  includesAnnotations: boolean;
  /** Whether the user has agreed to an unencrypted copy of a protected file. */
  allowsDecryption?: boolean;
}

export type ExportStep =
  | { kind: 'options'; errorMessage?: string }
  | { kind: 'confirmDecryption'; request: ExportRequest }
  | { kind: 'writing'; fraction: number }
  | { kind: 'ready'; files: ExportedFile[] };

export interface ExportController {
  step: ExportStep;
  startExport(request: ExportRequest): Promise<void>;
  /** Stops any running export, and returns to the options. */
  cancelExport(): void;
}

const DESCRIBED_ERROR_CODES = ['passwordRequired', 'damaged', 'workerFailed'] as const;

function describeError(error: unknown, t: TFunction): string {
  if (error instanceof PageTooLargeError) {
    return t('pdfExport.failures.pageTooLarge', { pageNumber: error.pageIndex + 1 });
  }
  const errorCode = DESCRIBED_ERROR_CODES.find((code) => isPdfError(error, code));
  if (errorCode) return t(`pdfExport.failures.${errorCode}`);
  return t(isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed');
}

/** Runs an export. Unmounting cancels it, and deletes its files. */
export function useExport(
  { title, outline, reviewCounts }: ExportSource,
  onReady: (files: readonly ExportedFile[]) => void,
): ExportController {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<ExportStep>({ kind: 'options' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (step.kind !== 'ready') return;
    return () => void deleteExportedFiles(services, step.files).catch(services.reportError);
  }, [services, step]);

  async function startExport(request: ExportRequest): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStep({ kind: 'writing', fraction: 0 });
    try {
      const plan = await planExport(services, request.pages, signal);
      if (plan.hasEncryptedSource && !request.allowsDecryption) return setStep({ kind: 'confirmDecryption', request });
      const fonts = await queryClient.fetchQuery(pageFontsQuery);
      const labels = t('templateLabels', { returnObjects: true });
      const files = await exportPages(services, plan, {
        title,
        outline,
        includesAnnotations: request.includesAnnotations,
        describePage: (page, annotations) => describePageGraphics(page, annotations, { fonts, labels, reviewCounts }),
        signal,
        onProgress: (fraction) => !signal.aborted && setStep({ kind: 'writing', fraction }),
      });
      setStep({ kind: 'ready', files });
      onReady(files);
    } catch (error) {
      if (signal.aborted) return;
      services.reportError(error);
      setStep({ kind: 'options', errorMessage: describeError(error, t) });
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setStep({ kind: 'options' });
  }

  return { step, startExport, cancelExport };
}
