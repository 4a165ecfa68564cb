import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { StackScreenFrame } from '../../../components/StackScreenFrame';
import { listWrongQuestionNumbers } from '../../../domain/omr/grading';
import { formatDayAndTime } from '../../../i18n/formatOmr';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';
import type { StackScreenProps } from '../../routes';
import { SessionProvider, useSession } from '../SessionContext';
import { usePaperQuestions } from '../usePaperQuestions';
import { AttemptChart } from './AttemptChart';
import { QuestionList } from './QuestionList';
import { type ResultDialog, ResultDialogs } from './ResultDialogs';
import { ScoreCard } from './ScoreCard';
import { useExplanations } from './useExplanations';

const TWO_COLUMN_MIN_WIDTH_DP = 900;
const SUMMARY_WIDTH_DP = 408;

function ResultContent(): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'OmrResult'>['navigation']>();
  const isFocused = useIsFocused();
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH_DP;
  const session = useSession();
  const [dialog, setDialog] = useState<ResultDialog | null>(null);
  const paper = usePaperQuestions(session, dialog === 'clip');
  const explanations = useExplanations();
  const { id: sessionId, title, state, submittedAt, submittedBy } = session;
  const hasPaper = session.documentId !== null && !paper.isPaperDeleted;

  // Backup can replace an expired sheet with another device's version that is still in progress.
  useEffect(() => {
    if (state === 'inProgress' && isFocused) navigation.replace('OmrSheet', { sessionId });
  }, [state, isFocused, navigation, sessionId]);

  const scoreCards = (
    <>
      <ScoreCard session={session} onAddKey={() => setDialog('key')} />
      <AttemptChart session={session} />
    </>
  );
  const clipButton = hasPaper && listWrongQuestionNumbers(session).length > 0 && (
    <ActionButton
      variant="primary"
      icon="content-cut"
      label={t('omrResult.clip.action')}
      onPress={() => setDialog('clip')}
      style={styles.clipButton}
    />
  );
  const secondaryButtons = (
    <View style={styles.buttonRow}>
      {hasPaper && (
        <ActionButton
          icon="view-split-vertical"
          label={t('omrResult.explanations')}
          onPress={() =>
            explanations.documentId ? explanations.openDocument(explanations.documentId) : setDialog('explanations')
          }
          style={styles.grow}
        />
      )}
      <ActionButton
        icon="refresh"
        label={t('omrResult.tryAgain')}
        onPress={() => navigation.replace('OmrSetup', { previousSessionId: sessionId })}
        style={styles.grow}
      />
    </View>
  );

  return (
    <StackScreenFrame
      title={title}
      subtitle={
        submittedBy && submittedAt
          ? t(`omrResult.submittedAt.${submittedBy}`, { time: formatDayAndTime(submittedAt, i18n) })
          : undefined
      }
      actions={
        <IconButton icon="dots-horizontal" label={t('omr.options', { title })} onPress={() => setDialog('menu')} />
      }
    >
      <View style={styles.columns}>
        {hasTwoColumns && (
          <ScrollView style={styles.summary} contentContainerStyle={styles.summaryContent}>
            <View style={[styles.grow, styles.cards]}>{scoreCards}</View>
            {clipButton}
            {secondaryButtons}
          </ScrollView>
        )}
        <QuestionList paper={paper}>
          {paper.isPaperDeleted && <NoticeBanner tone="warning" message={t('omr.paperDeleted')} />}
          {!hasTwoColumns && scoreCards}
          {!hasTwoColumns && secondaryButtons}
          {paper.sheetQuestions?.needsSectionChoice && (
            <NoticeBanner
              message={t('omrResult.clip.sectionTitle')}
              action={{ label: t('omrResult.clip.sectionNoticeAction'), onPress: () => setDialog('section') }}
            />
          )}
        </QuestionList>
      </View>
      {!hasTwoColumns && clipButton && <View style={styles.footer}>{clipButton}</View>}
      {dialog && <ResultDialogs dialog={dialog} paper={paper} onChange={setDialog} />}
    </StackScreenFrame>
  );
}

export function OmrResultScreen({ route }: StackScreenProps<'OmrResult'>): ReactNode {
  return (
    <SessionProvider sessionId={route.params.sessionId}>
      <ResultContent />
    </SessionProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  summary: { width: SUMMARY_WIDTH_DP, flexGrow: 0, flexShrink: 0 },
  // The right padding leaves room for the score card's offset shadow.
  summaryContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl, paddingRight: spacing.xs },
  cards: { gap: spacing.lg },
  grow: { flexGrow: 1 },
  clipButton: { minHeight: 52 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
