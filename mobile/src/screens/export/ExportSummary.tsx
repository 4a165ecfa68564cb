import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PageThumbnail } from '../../components/PageThumbnail';
import type { ExportSource } from '../../services/export/loadExportSource';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';

const THUMBNAIL_WIDTH_DP = 40;

/** Names the document that is being exported. */
export function ExportSummary({ source, isBusy }: { source: ExportSource; isBusy: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [firstPage] = source.pages;
  return (
    <View style={styles.summary}>
      <View style={styles.thumbnail}>{firstPage && <PageThumbnail page={firstPage} width={THUMBNAIL_WIDTH_DP} />}</View>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {source.title}
        </AppText>
        <AppText variant="caption" color="tertiaryLabel">
          {t('common.pageCount', { count: source.pages.length })}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.secondaryLabel} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    maxHeight: 72,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  labels: { flex: 1 },
}));
