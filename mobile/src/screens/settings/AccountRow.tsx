import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInSheet } from '../../components/account/SignInSheet';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../contexts/ServicesContext';
import { useAccount } from '../../hooks/useAccount';
import { useApiErrorToast } from '../../hooks/useApiErrorToast';
import { deleteAccount, signOut } from '../../services/account/authentication';

/** Offers sign-in to a guest, and sign-out and account deletion to a signed-in user. */
export function AccountRow(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const showApiError = useApiErrorToast();
  const [openSheet, setOpenSheet] = useState<'signIn' | 'menu' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast({ tone: 'success', message: t('account.deleted') }),
    onError: showApiError,
    onSettled: closeSheet,
  });

  const menuItems: MenuItem[] = [
    {
      icon: 'logout',
      label: t('account.signOut'),
      description: t('account.signOutHint'),
      onPress: () => void signOut(services).catch(showApiError),
    },
    {
      icon: 'account-remove-outline',
      label: t('account.deleteAccount'),
      isDestructive: true,
      onPress: () => setOpenSheet('deletion'),
    },
  ];

  return (
    <>
      <ListRow
        icon="account-outline"
        label={account?.email ?? t('account.signIn')}
        maxLabelLines={1}
        description={t(account ? 'account.signedIn' : 'account.signInBenefit')}
        onPress={() => setOpenSheet(account ? 'menu' : 'signIn')}
      />
      {openSheet === 'signIn' && <SignInSheet onClose={closeSheet} />}
      {openSheet === 'menu' && account && (
        <MenuSheet title={t('account.menuTitle')} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'deletion' && account && (
        <ConfirmationSheet
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage', { email: account.email })}
          confirmLabel={t('account.deleteAccount')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
