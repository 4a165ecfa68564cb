import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { NoticeBanner } from '../../components/NoticeBanner';
import type { Catalogue } from './useCatalogue';

interface CatalogueNoticeProps {
  catalogue: Catalogue;
  onSignIn(): void;
  style: StyleProp<ViewStyle>;
}

/** Says why the list is incomplete. When there is no list, the empty state covers sign-in and failures. */
export function CatalogueNotice({
  catalogue: { status, papers, refresh },
  onSignIn,
  style,
}: CatalogueNoticeProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: refresh };
  if (status === 'offline' || status === 'unreachable') {
    const action = status === 'unreachable' ? retryAction : undefined;
    return (
      <NoticeBanner
        tone="warning"
        icon="cloud-off-outline"
        message={t(`papers.notices.${status}`)}
        action={action}
        style={style}
      />
    );
  }
  if (papers.length === 0) return null;
  if (status === 'signedOut') {
    const action = { label: t('account.signIn'), onPress: onSignIn };
    return (
      <NoticeBanner icon="account-outline" message={t('papers.notices.signedOut')} action={action} style={style} />
    );
  }
  return (
    status === 'failed' && (
      <NoticeBanner tone="warning" message={t('papers.notices.failed')} action={retryAction} style={style} />
    )
  );
}
