import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { GalpiLogo } from '../../components/GalpiLogo';
import { StatusMessage } from '../../components/StatusMessage';
import { DatabaseVersionError } from '../../db/migrateDatabase';
import { isStorageFullError } from '../../domain/storageErrors';
import { createThemedStyles } from '../../theme/appTheme';

function getMessageKey(error: unknown): 'updateRequired' | 'storageFull' | 'loadFailedMessage' {
  if (error instanceof DatabaseVersionError) return 'updateRequired';
  return isStorageFullError(error) ? 'storageFull' : 'loadFailedMessage';
}

/** Replaces the whole app after a failed launch or an error during rendering. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusMessage
        illustration={<GalpiLogo size={72} />}
        title={t('common.crashTitle')}
        message={t(`common.${getMessageKey(error)}`)}
      >
        <ActionButton variant="primary" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
      </StatusMessage>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
