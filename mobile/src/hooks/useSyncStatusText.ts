import { useTranslation } from 'react-i18next';
import { useBackupState } from '../contexts/BackupContext';

/** Describes the running sync or the failure of the last one. It returns undefined when there is neither. */
export function useSyncStatusText(): string | undefined {
  const { t } = useTranslation();
  return useBackupState(({ progress, isSyncing, failure }) => {
    if (progress)
      return t(`backup.progress.${progress.direction}`, { percentage: Math.floor(progress.fraction * 100) });
    if (isSyncing) return t('backup.checking');
    return failure ? t(`backup.failures.${failure}`) : undefined;
  });
}
