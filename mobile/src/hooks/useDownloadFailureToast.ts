import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../api/apiError';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { isStorageFullError } from '../domain/storageErrors';
import { PaperUnavailableError } from '../services/papers/downloadErrors';

function describeFailure(t: TFunction, title: string, error: unknown): string {
  if (isStorageFullError(error)) return t('common.storageFull');
  if (isApiError(error, 'not_authenticated')) return t('account.errors.sessionExpired');
  if (isApiError(error, 'timeout', 'unreachable')) return t('papers.failures.interrupted', { title });
  if (error instanceof PaperUnavailableError) return t('papers.failures.unavailable', { title });
  return t('papers.failures.server', { title });
}

/** Tells the user, on any screen, that a download gave up. */
export function useDownloadFailureToast(): void {
  const { t } = useTranslation();
  const { events } = useServices();
  useEffect(() => {
    function showFailureToast({ title, error }: { title: string; error: unknown }): void {
      showToast({ tone: 'danger', message: describeFailure(t, title, error) });
    }
    events.on('downloadFailed', showFailureToast);
    return () => events.off('downloadFailed', showFailureToast);
  }, [events, t]);
}
