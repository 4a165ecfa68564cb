import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Panel } from '../../components/Panel';
import { ProgressTrack } from '../../components/ProgressTrack';
import { useBackupState } from '../../contexts/BackupContext';
import { useServices } from '../../contexts/ServicesContext';
import { listConflictCopies } from '../../db/repositories/documentRepository';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatusText } from '../../hooks/useSyncStatusText';
import { spacing } from '../../theme/tokens';
import { useArrivingTitles } from './useArrivingTitles';

const MAX_LISTED_TITLES = 8;

function ArrivingDocumentsPanel(): ReactNode {
  const { t } = useTranslation();
  const statusText = useSyncStatusText();
  const fraction = useBackupState(({ progress }) => (progress?.direction === 'download' ? progress.fraction : null));
  const titles = useArrivingTitles();
  if (titles.length === 0) return null;

  const heading = t('backup.arriving.title', { count: titles.length });
  return (
    <Panel style={[styles.notice, styles.panel]}>
      <AppIcon name="cloud-download-outline" />
      <View style={styles.panelText}>
        <AppText variant="bodyStrong">{heading}</AppText>
        <AppText variant="caption" color="tertiaryLabel" numberOfLines={1}>
          {titles.slice(0, MAX_LISTED_TITLES).join(' · ')}
        </AppText>
        {fraction !== null && <ProgressTrack label={heading} fraction={fraction} />}
        {fraction === null && statusText !== undefined && (
          <AppText variant="caption" color="secondaryLabel">
            {statusText}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

/** Stays until every conflict copy has been opened or deleted. */
function ConflictBanner(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const navigation = useNavigation();
  const { data: copies = [] } = useLocalQuery({
    queryKey: ['conflictCopies'],
    queryFn: () => listConflictCopies(database),
    dependsOn: ['document'],
  });
  const unopenedCopies = copies.filter((copy) => copy.lastOpenedAt === null);
  const [firstCopy] = unopenedCopies;
  if (!firstCopy) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="content-duplicate"
      message={t('backup.conflict.banner', { count: unopenedCopies.length })}
      action={{
        label: t('backup.conflict.open'),
        onPress: () => navigation.navigate('Reader', { documentId: firstCopy.id }),
      }}
      style={styles.notice}
    />
  );
}

/** What the user should know about backup without opening Settings. */
export function BackupNotices({ gutter }: { gutter: number }): ReactNode {
  const { t } = useTranslation();
  const failure = useBackupState((state) => state.failure);
  const needsUserAction = failure === 'quotaExceeded' || failure === 'updateRequired' || failure === 'storageFull';
  return (
    <View style={{ paddingHorizontal: gutter }}>
      {needsUserAction && (
        <NoticeBanner tone="warning" message={t(`backup.failures.${failure}`)} style={styles.notice} />
      )}
      {!needsUserAction && <ArrivingDocumentsPanel />}
      <ConflictBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  panelText: { flex: 1, gap: spacing.xs },
});
