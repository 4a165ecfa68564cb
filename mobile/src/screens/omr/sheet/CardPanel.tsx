import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { clampValue } from '../../../domain/geometry';
import { countMarkedAnswers } from '../../../domain/omr/sessionChanges';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../theme/tokens';
import { AnswerCard, QUESTIONS_PER_BLOCK } from '../card/AnswerCard';
import { useSessionValue } from '../SessionContext';
import { ExamTimer } from './ExamTimer';

const CARD_WIDTH_DP = 360;

interface CardPanelProps {
  /** Where the card is relative to the paper. */
  position: 'beside' | 'below' | 'alone';
  initialIndex?: number;
  notice?: string;
}

/** On a phone, the count is the heading. That leaves room for the timer, which does not fit in the top bar. */
function CardHeading({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const questionCount = useSessionValue((session) => session.questionCount);
  const markedCount = useSessionValue(countMarkedAnswers);
  const label = t('omr.markedCount', { markedCount, questionCount });
  return (
    <View>
      <View style={styles.titleRow}>
        {isCompact ? (
          <>
            <AppText role="heading" variant="captionStrong" style={styles.title}>
              {label}
            </AppText>
            <ExamTimer />
          </>
        ) : (
          <>
            <AppText role="heading" variant="title" style={styles.title}>
              {t('omr.sheet.title')}
            </AppText>
            <AppText variant="caption" color="tertiaryLabel">
              {label}
            </AppText>
          </>
        )}
        {children}
      </View>
      <ProgressTrack fraction={markedCount / questionCount} label={label} />
    </View>
  );
}

export function CardPanel({ position, initialIndex, notice }: CardPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [prefersCollapsed, setPrefersCollapsed] = useState(false);
  const submittedBy = useSessionValue((session) => session.submittedBy);
  const blockCount = useSessionValue((session) => Math.ceil(session.questionCount / QUESTIONS_PER_BLOCK));
  const columnCount = position === 'alone' ? clampValue(Math.floor(width / CARD_WIDTH_DP), 1, blockCount) : 1;
  const isCollapsed = position === 'below' && prefersCollapsed;
  const widthLimit = position === 'alone' && { maxWidth: columnCount * CARD_WIDTH_DP + spacing.xxxl };

  return (
    <View style={[styles[position], widthLimit, position !== 'beside' && !isCollapsed && styles.fill]}>
      <View style={styles.header}>
        <CardHeading>
          {position === 'below' && (
            <IconButton
              icon={isCollapsed ? 'chevron-up' : 'chevron-down'}
              label={t(isCollapsed ? 'omr.sheet.expand' : 'omr.sheet.collapse')}
              onPress={() => setPrefersCollapsed(!isCollapsed)}
            />
          )}
        </CardHeading>
        {notice !== undefined && <NoticeBanner tone="warning" message={notice} />}
        {submittedBy && <NoticeBanner icon="lock-outline" message={t(`omr.sheet.readOnly.${submittedBy}`)} />}
      </View>
      {/* The list stays mounted, so that it keeps its scroll position. */}
      <View aria-hidden={isCollapsed} style={isCollapsed ? styles.collapsedList : styles.fill}>
        <AnswerCard columnCount={columnCount} initialIndex={initialIndex} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  beside: { width: CARD_WIDTH_DP, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  below: { paddingHorizontal: spacing.xs, borderTopWidth: 1, borderColor: colors.divider },
  alone: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  titleRow: { minHeight: MIN_TOUCH_TARGET_DP, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  collapsedList: { height: 1, opacity: 0 },
}));
