import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { LoadFailure } from '../../components/LoadFailure';
import { StatusMessage } from '../../components/StatusMessage';
import { ExamIllustration } from './ExamIllustration';
import { PaperListSkeleton } from './PaperListSkeleton';
import type { Catalogue } from './useCatalogue';

interface EmptyCatalogueProps {
  catalogue: Catalogue;
  gutter: number;
  onSignIn(): void;
}

/** Stands in for the list while there is no paper to show. */
export function EmptyCatalogue({
  catalogue: { status, isReading, hasReadError, refresh },
  gutter,
  onSignIn,
}: EmptyCatalogueProps): ReactNode {
  const { t } = useTranslation();
  if (hasReadError) return <LoadFailure onRetry={refresh} />;
  if (isReading || status === 'refreshing') return <PaperListSkeleton gutter={gutter} />;

  const texts = t('papers.empty', { returnObjects: true });
  const retryButton = <ActionButton variant="primary" icon="refresh" label={t('common.retry')} onPress={refresh} />;
  switch (status) {
    case 'signedOut':
      return (
        <StatusMessage illustration={<ExamIllustration />} {...texts.signedOut}>
          <ActionButton variant="primary" icon="email-outline" label={t('account.signIn')} onPress={onSignIn} />
        </StatusMessage>
      );
    case 'offline':
    case 'unreachable':
      return <StatusMessage icon="tray-arrow-down" {...texts.disconnected} />;
    case 'failed':
      return (
        <StatusMessage icon="alert-circle-outline" {...texts.failed}>
          {retryButton}
        </StatusMessage>
      );
    case 'current':
      return (
        <StatusMessage illustration={<ExamIllustration />} {...texts.catalogue}>
          {retryButton}
        </StatusMessage>
      );
  }
}
