import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressTrack } from '../../components/ProgressTrack';
import { formatFileSize } from '../../i18n/formatters';
import type { DownloadProgress } from '../../stores/downloadStore';
import { spacing } from '../../theme/tokens';

interface DownloadIndicatorProps {
  title: string;
  sizeBytes: number;
  progress: DownloadProgress;
}

export function DownloadIndicator({
  title,
  sizeBytes,
  progress: { receivedBytes, isPaused },
}: DownloadIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const isImporting = !isPaused && receivedBytes >= sizeBytes;
  const sizes = { received: formatFileSize(receivedBytes), total: formatFileSize(sizeBytes) };
  return (
    <View style={styles.indicator}>
      <AppText variant="caption" color={isPaused ? 'warning' : 'tertiaryLabel'} style={styles.text}>
        {isImporting ? t('papers.importing') : t(isPaused ? 'papers.pausedProgress' : 'papers.progress', sizes)}
      </AppText>
      <ProgressTrack fraction={receivedBytes / sizeBytes} label={t('papers.downloading', { title })} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { gap: spacing.xs },
  text: { fontVariant: ['tabular-nums'] },
});
