import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import { showToast } from '../components/ToastHost';
import type { EnglishStrings } from '../i18n/createI18n';
import { useErrorToast } from './useErrorToast';

const MESSAGE_KEYS: Partial<Record<ApiErrorCode, keyof EnglishStrings['account']['errors']>> = {
  timeout: 'timeout',
  unreachable: 'unreachable',
  throttled: 'throttled',
  not_authenticated: 'sessionExpired',
  permission_denied: 'disabled',
};

/** Like `useErrorToast`, but names the cause of a failed request. */
export function useApiErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return showErrorToast(error);
      showToast({ tone: 'danger', message: t(`account.errors.${MESSAGE_KEYS[error.code] ?? 'server'}`) });
    },
    [showErrorToast, t],
  );
}
