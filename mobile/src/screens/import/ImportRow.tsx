import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppIcon, type AppIconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ProgressTrack } from '../../components/ProgressTrack';
import { type Tone, TONES } from '../../components/tones';
import type { ImportItem, ImportStatus } from '../../stores/importStore';
import { useAppTheme } from '../../theme/appTheme';
import { radius, spacing } from '../../theme/tokens';

const BADGES: Record<ImportStatus['state'], { tone: Tone; icon?: AppIconName }> = {
  waiting: { tone: 'neutral', icon: 'file-document-outline' },
  importing: { tone: 'neutral' },
  imported: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'minus' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

function describeStatus(status: ImportStatus, t: TFunction): string {
  if (status.state === 'imported') return t('common.pageCount', { count: status.document.pageCount });
  if (status.state === 'failed') return t(`pdfImport.failures.${status.failure}`);
  return t(status.state === 'cancelled' ? 'pdfImport.skipped' : 'pdfImport.waiting');
}

export function ImportRow({ item: { title, status } }: { item: ImportItem }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { tone, icon } = BADGES[status.state];
  const { color, containerColor } = TONES[tone];
  const hasFailed = status.state === 'failed';
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.badge, { backgroundColor: colors[containerColor] }]}>
        {icon ? <AppIcon name={icon} color={color} /> : <ActivityIndicator color={colors[color]} />}
      </View>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        {status.state === 'importing' ? (
          <View style={styles.progress}>
            <ProgressTrack fraction={status.fraction} label={t('pdfImport.progress', { title })} />
          </View>
        ) : (
          <AppText
            role={hasFailed ? 'alert' : undefined}
            variant="caption"
            color={hasFailed ? 'danger' : 'tertiaryLabel'}
          >
            {describeStatus(status, t)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  badge: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  details: { flex: 1 },
  progress: { paddingTop: spacing.sm },
});
