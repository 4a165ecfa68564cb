import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { GalpiLogo } from '../../components/GalpiLogo';
import { StatusMessage } from '../../components/StatusMessage';
import { DatabaseVersionError } from '../../db/migrateDatabase';
import { isStorageFullError } from '../../domain/storageErrors';
import { createThemedStyles } from '../../theme/appTheme';

/** Replaces the whole app after a failed launch or an error during rendering. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const logo = <GalpiLogo size={72} />;
  return (
    <SafeAreaView style={styles.screen}>
      {error instanceof DatabaseVersionError ? (
        <StatusMessage
          illustration={logo}
          title={t('common.updateRequiredTitle')}
          message={t('common.updateRequired')}
        />
      ) : (
        <StatusMessage
          illustration={logo}
          title={t('common.crashTitle')}
          message={t(isStorageFullError(error) ? 'common.storageFull' : 'common.loadFailedMessage')}
        >
          <ActionButton variant="primary" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
        </StatusMessage>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
