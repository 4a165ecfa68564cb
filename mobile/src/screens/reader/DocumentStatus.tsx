import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { LoadFailure } from '../../components/LoadFailure';
import { LoadingBlock } from '../../components/LoadingBlock';
import { StatusMessage } from '../../components/StatusMessage';
import type { DocumentState } from '../../stores/documentState';
import { spacing } from '../../theme/tokens';

interface DocumentStatusProps {
  status: Exclude<DocumentState['status'], 'ready'>;
  onRetry(): void;
  onChooseDocument(): void;
}

/** Fills a pane whose document cannot be displayed yet, or at all. */
export function DocumentStatus({ status, onRetry, onChooseDocument }: DocumentStatusProps): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return (
        <View role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
          <LoadingBlock style={styles.page} />
        </View>
      );
    case 'failed':
      return <LoadFailure onRetry={onRetry} />;
    case 'missing':
      return (
        <StatusMessage icon="file-hidden" title={t('reader.missing.title')} message={t('reader.missing.message')}>
          <ActionButton variant="primary" label={t('reader.missing.action')} onPress={onChooseDocument} />
        </StatusMessage>
      );
  }
}

const styles = StyleSheet.create({
  loading: { flex: 1, padding: spacing.lg },
  page: { flex: 1 },
});
