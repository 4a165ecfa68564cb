import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { type GradedQuestion, gradeQuestions, isWrongQuestion } from '../../../domain/omr/grading';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../theme/tokens';
import { useSession, useSessionChange } from '../SessionContext';
import type { PaperQuestions, QuestionStart } from '../usePaperQuestions';
import { OutcomeGrid } from './OutcomeGrid';
import { QuestionResultRow } from './QuestionResultRow';

/** Lists the wrong questions or, without a key, every question for grading by hand. `children` scroll above it. */
export function QuestionList({ paper, children }: { paper: PaperQuestions; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const applyChange = useSessionChange();
  const padding = useIsCompact() ? spacing.lg : spacing.xl;
  const questions = gradeQuestions(session);
  const listedQuestions = session.answerKey ? questions.filter(isWrongQuestion) : questions;
  const ungradedIndexes = questions.filter(({ outcome }) => outcome === 'ungraded').map(({ index }) => index);

  function findLocation({ questionNumber }: GradedQuestion): QuestionStart | null {
    return paper.locateQuestion(paper.sheetQuestions?.questionsByNumber.get(questionNumber));
  }

  function openQuestion(question: GradedQuestion): void {
    const region = findLocation(question)?.region;
    navigation.navigate('OmrSheet', {
      sessionId: session.id,
      questionIndex: question.index,
      pageId: region?.pageId,
      questionRect: region,
    });
  }

  const header = (
    <View style={styles.header}>
      {children}
      <AppText role="heading" variant="title">
        {t('omrResult.allQuestions')}
      </AppText>
      <OutcomeGrid questions={questions} onPress={openQuestion} />
      {listedQuestions.length > 0 && (
        <View style={styles.listHeading}>
          <AppText role="heading" variant="title">
            {session.answerKey
              ? t('omrResult.wrongCount', { count: listedQuestions.length })
              : t('omrResult.manualHeading')}
          </AppText>
          {ungradedIndexes.length > 0 && (
            <ActionButton
              variant="plain"
              icon="check-all"
              label={t('omrResult.markRemaining')}
              onPress={() => applyChange({ kind: 'gradeManually', indexes: ungradedIndexes, isCorrect: true })}
            />
          )}
        </View>
      )}
      {listedQuestions.length === 0 && <NoticeBanner tone="success" message={t('omrResult.allCorrect')} />}
    </View>
  );
  return (
    <FlashList
      data={listedQuestions}
      keyExtractor={(question) => String(question.index)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding }}
      ListHeaderComponent={header}
      renderItem={({ item: question, index }) => (
        <QuestionResultRow
          question={question}
          location={findLocation(question)}
          isLocating={paper.isAnalyzing}
          isFirst={index === 0}
          isLast={index === listedQuestions.length - 1}
          onPress={() => openQuestion(question)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
  listHeading: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
