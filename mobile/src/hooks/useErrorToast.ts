import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import { isStorageFullError } from '../domain/storageErrors';

/** Returns a handler that reports a failed action and tells the user. It suits a mutation's `onError`. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { reportError } = useServices();
  return useCallback(
    (error) => {
      reportError(error);
      showToast({
        tone: 'danger',
        message: t(isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed'),
      });
    },
    [reportError, t],
  );
}
