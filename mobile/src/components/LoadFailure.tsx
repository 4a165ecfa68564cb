import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { StatusMessage } from './StatusMessage';

/** The error state of a screen whose stored data could not be read. */
export function LoadFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <ActionButton variant="primary" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
    </StatusMessage>
  );
}
