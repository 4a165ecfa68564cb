import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useBackupState } from '../../contexts/BackupContext';
import { useIsBackupActive } from '../../hooks/useIsBackupActive';
import { useSyncStatusText } from '../../hooks/useSyncStatusText';
import { formatFileSize } from '../../i18n/formatters';
import { useAppTheme } from '../../theme/appTheme';
import { AccountRow } from './AccountRow';
import { BackupSwitchRow } from './BackupSwitchRow';

function SyncNowRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const statusText = useSyncStatusText();
  const isSyncing = useBackupState((state) => state.isSyncing);
  const hasFailed = useBackupState((state) => state.failure !== null);
  const syncNow = useBackupState((state) => state.syncNow);
  const failureIcon = hasFailed ? <AppIcon name="alert-outline" color="warning" /> : null;
  return (
    <ListRow
      icon="sync"
      label={t('backup.syncNow')}
      description={statusText}
      aria-label={`${t('backup.syncNow')}, ${statusText}`}
      aria-busy={isSyncing}
      accessory={isSyncing ? <ActivityIndicator color={colors.secondaryLabel} /> : failureIcon}
      onPress={syncNow}
    />
  );
}

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const isBackupActive = useIsBackupActive();
  const usage = useBackupState((state) => state.usage);
  return (
    <RowGroup title={t('settings.groups.account')}>
      <AccountRow />
      <BackupSwitchRow />
      {isBackupActive && <SyncNowRow />}
      {usage && (
        <ListRow
          icon="database-outline"
          label={t('backup.storageUsed')}
          value={t('backup.storageUsage', {
            used: formatFileSize(usage.usedBytes),
            quota: formatFileSize(usage.quotaBytes),
          })}
        />
      )}
    </RowGroup>
  );
}
