import { useMutation, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInSheet } from '../../components/account/SignInSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useBackupState } from '../../contexts/BackupContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { findSyncAccount } from '../../db/repositories/syncAccountRepository';
import { useAccount } from '../../hooks/useAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsBackupActive } from '../../hooks/useIsBackupActive';
import { getDateLocale } from '../../i18n/formatters';

function useLastSyncText(): string {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const lastSyncAt = useSetting((settings) => settings.lastSyncAt);
  const { data: currentTime = 0 } = useQuery({
    queryKey: ['currentMinute'],
    queryFn: () => clock.getTime(),
    refetchInterval: millisecondsInMinute,
  });
  if (lastSyncAt === null) return t('backup.neverSynced');
  if (currentTime - lastSyncAt < millisecondsInMinute) return t('backup.syncedJustNow');
  return t('backup.lastSynced', {
    timeAgo: formatDistanceStrict(lastSyncAt, currentTime, { addSuffix: true, locale: getDateLocale(i18n) }),
  });
}

export function BackupSwitchRow(): ReactNode {
  const { t } = useTranslation();
  const { database, sessionStore } = useServices();
  const settingsStore = useSettingsStore();
  const account = useAccount();
  const isActive = useIsBackupActive();
  const lastSyncText = useLastSyncText();
  const enableBackup = useBackupState((state) => state.enableBackup);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [previousEmail, setPreviousEmail] = useState<string | null>(null);

  const activation = useMutation({
    async mutationFn({ isConfirmed }: { isConfirmed: boolean }) {
      const { session } = sessionStore.getState();
      if (!session) return;
      const syncAccount = await findSyncAccount(database);
      const needsConfirmation = !isConfirmed && syncAccount !== null && syncAccount.accountId !== session.account.id;
      setPreviousEmail(needsConfirmation ? syncAccount.email : null);
      if (!needsConfirmation) await enableBackup();
    },
    onError: useErrorToast(),
  });

  function handleChange(isOn: boolean): void {
    if (!isOn) settingsStore.setState({ backupOn: false });
    else if (account) activation.mutate({ isConfirmed: false });
    else setIsSigningIn(true);
  }

  function finishSignIn(): void {
    setIsSigningIn(false);
    activation.mutate({ isConfirmed: false });
  }

  const inactiveText = t(account ? 'backup.off' : 'backup.signedOut');
  return (
    <>
      <SwitchRow
        icon={isActive ? 'cloud-check-outline' : 'cloud-outline'}
        label={t('backup.title')}
        description={isActive ? lastSyncText : inactiveText}
        isOn={isActive}
        onChange={handleChange}
      />
      {isSigningIn && <SignInSheet onClose={finishSignIn} />}
      {account && previousEmail !== null && (
        <ConfirmationSheet
          title={t('backup.switchAccount.title')}
          message={t('backup.switchAccount.message', { previousEmail, email: account.email })}
          confirmLabel={t('backup.switchAccount.confirm')}
          onConfirm={() => activation.mutate({ isConfirmed: true })}
          onClose={() => setPreviousEmail(null)}
        />
      )}
    </>
  );
}
