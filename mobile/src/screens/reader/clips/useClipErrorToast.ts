import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { PageLimitError } from '../../../domain/documentEdit';
import { isPdfError } from '../../../domain/pdfError';
import { useErrorToast } from '../../../hooks/useErrorToast';

/** Returns a handler that tells the user why a clip could not be selected or added. */
export function useClipErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showError = useErrorToast();
  return useCallback(
    (error) => {
      if (error instanceof PageLimitError) showToast({ tone: 'warning', message: t('clips.noteFull') });
      else if (isPdfError(error, 'passwordRequired')) showToast({ tone: 'warning', message: t('pane.locked') });
      else showError(error);
    },
    [showError, t],
  );
}
