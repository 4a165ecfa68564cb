import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoBatches } from '../../../domain/collections';
import { isNumericQuestion } from '../../../domain/omr/sheetFormat';
import { omrCardColors } from '../../../theme/omrCardColors';
import { radius, spacing } from '../../../theme/tokens';
import { useSessionStore, useSessionValue } from '../SessionContext';
import { QuestionRow } from './QuestionRow';

export const QUESTIONS_PER_BLOCK = 10;

interface AnswerCardProps {
  /** More than one arranges the questions in blocks of ten, side by side. */
  columnCount: number;
  /** The index of the question to scroll to. */
  initialIndex?: number;
}

export function AnswerCard({ columnCount, initialIndex = 0 }: AnswerCardProps): ReactNode {
  const store = useSessionStore();
  const questionCount = useSessionValue((session) => session.questionCount);
  const indexes = useMemo(() => Array.from({ length: questionCount }, (_, index) => index), [questionCount]);

  function getRowType(index: number): string {
    const { session } = store.getState();
    return isNumericQuestion(session, session.firstQuestionNumber + index) ? 'numeric' : 'choice';
  }

  if (columnCount === 1) {
    return (
      <FlashList
        data={indexes}
        keyExtractor={String}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        contentContainerStyle={styles.content}
        renderItem={({ item: index }) => (
          <View style={[styles.frame, index === 0 && styles.top, index === questionCount - 1 && styles.bottom]}>
            <View style={index === 0 && styles.firstRow}>
              <QuestionRow index={index} />
            </View>
          </View>
        )}
      />
    );
  }
  return (
    <FlashList
      key={columnCount}
      data={splitIntoBatches(indexes, QUESTIONS_PER_BLOCK)}
      numColumns={columnCount}
      initialScrollIndex={Math.floor(initialIndex / QUESTIONS_PER_BLOCK)}
      renderItem={({ item: blockIndexes }) => (
        <View style={[styles.frame, styles.top, styles.bottom, styles.block]}>
          <View style={styles.firstRow}>
            {blockIndexes.map((index) => (
              <QuestionRow key={index % QUESTIONS_PER_BLOCK} index={index} />
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  frame: {
    overflow: 'hidden',
    marginHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: omrCardColors.print,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.sm, borderBottomRightRadius: radius.sm },
  block: { marginBottom: spacing.lg },
  // Hides the first row's rule under the frame's top border.
  firstRow: { marginTop: -1 },
});
