import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { PanelRow } from '../../components/PanelRow';
import { StatusTag } from '../../components/StatusTag';
import { useDownloadProgress } from '../../contexts/DownloadsContext';
import type { PaperCopy } from '../../db/repositories/paperCopyRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatFileSize } from '../../i18n/formatters';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../theme/tokens';
import { DownloadIndicator } from './DownloadIndicator';
import { PaperActions } from './PaperActions';
import { useBestScore } from './useBestScore';

const NO_BREAK_SPACE = '\u00A0';

interface PaperRowProps {
  paper: PastPaper;
  copy: PaperCopy | undefined;
  /** The rows of one year together look like one card. */
  isFirst: boolean;
  isLast: boolean;
}

function formatDetails(t: TFunction, paper: PastPaper): string {
  const details: string[] = [t('papers.questionCount', { count: paper.questionCount })];
  if (paper.durationMinutes) details.push(t('papers.duration', { minutes: paper.durationMinutes }));
  details.push(formatFileSize(paper.sizeBytes));
  if (paper.answerKey) details.push(t('papers.answerKey'));
  if (paper.explanationFileUrl) details.push(t('papers.explanations'));
  // A narrow row wraps between details, never inside one.
  return details.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}

export const PaperRow = memo(function PaperRow({ paper, copy, isFirst, isLast }: PaperRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const progress = useDownloadProgress(paper.id);
  const bestScore = useBestScore(paper);
  const indicator = progress && !copy && (
    <DownloadIndicator title={paper.title} sizeBytes={paper.sizeBytes} progress={progress} />
  );
  return (
    <PanelRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      {!isCompact && (
        <View style={styles.iconTile}>
          <AppIcon name="file-document-outline" />
        </View>
      )}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {paper.title}
          </AppText>
          {bestScore !== null && <StatusTag label={t('omr.bestScore', { score: bestScore })} />}
          {copy?.isInTrash && <StatusTag label={t('papers.inTrash')} />}
        </View>
        {isCompact && indicator ? (
          indicator
        ) : (
          <AppText variant="caption" color="tertiaryLabel">
            {formatDetails(t, paper)}
          </AppText>
        )}
      </View>
      {!isCompact && indicator && <View style={styles.indicator}>{indicator}</View>}
      <PaperActions paper={paper} copy={copy} progress={progress} />
    </PanelRow>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexWrap: 'wrap', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  iconTile: {
    width: MIN_TOUCH_TARGET_DP,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.cardMuted,
  },
  labels: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  indicator: { width: 180 },
}));
