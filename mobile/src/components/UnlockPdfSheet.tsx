import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useErrorToast } from '../hooks/useErrorToast';
import { unlockPdf } from '../services/import/unlockPdf';
import { PdfPasswordSheet } from './PdfPasswordSheet';

interface UnlockPdfSheetProps {
  filePath: string;
  documentTitle: string;
  /** Also called once the file is unlocked, after the `fileUnlocked` event. */
  onClose(): void;
}

/** Asks for the password of a stored file that arrived without one, as a file from backup does. */
export function UnlockPdfSheet({ filePath, documentTitle, onClose }: UnlockPdfSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();
  const attempt = useMutation({
    mutationFn: (password: string) => unlockPdf(services, filePath, password),
    onSuccess: (isUnlocked) => isUnlocked && onClose(),
    onError: showError,
  });
  return (
    <PdfPasswordSheet
      documentTitle={documentTitle}
      errorMessage={attempt.data === false ? t('pdfImport.password.incorrect') : null}
      isChecking={attempt.isPending}
      onSubmit={attempt.mutate}
      onClose={onClose}
    />
  );
}
