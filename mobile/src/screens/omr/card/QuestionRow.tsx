import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { isNumericQuestion, listChoices } from '../../../domain/omr/sheetFormat';
import { omrCardColors } from '../../../theme/omrCardColors';
import { MIN_TOUCH_TARGET_DP } from '../../../theme/tokens';
import { textStyles } from '../../../theme/typography';
import { useSessionChange, useSessionValue } from '../SessionContext';
import { Bubble } from './Bubble';
import { DigitColumns } from './DigitColumns';
import { type QuestionProps, RowAccessory } from './RowAccessory';

/** Printed cards rule off, and alternately shade, every five questions. */
const GROUP_SIZE = 5;

function ChoiceBubbles({ index, questionNumber, isReadOnly }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const applyChange = useSessionChange();
  const choiceCount = useSessionValue((session) => session.choiceCount);
  const answer = useSessionValue((session) => session.answers[index]);
  const acceptedAnswers = useSessionValue((session) => session.answerKey?.[index]);
  return (
    <View style={styles.choices}>
      {listChoices(choiceCount).map((choice) => (
        <Bubble
          key={choice}
          value={choice}
          label={t('omr.sheet.choice', { questionNumber, choice })}
          isMarked={choice === answer}
          isAccepted={isReadOnly && acceptedAnswers?.includes(choice)}
          isReadOnly={isReadOnly}
          onPress={() => applyChange({ kind: 'toggleChoice', index, choice })}
        />
      ))}
      <RowAccessory index={index} questionNumber={questionNumber} isReadOnly={isReadOnly} />
    </View>
  );
}

/** Subscribes to its own question only, so that a mark renders no other row. */
export const QuestionRow = memo(function QuestionRow({ index }: { index: number }): ReactNode {
  const questionNumber = useSessionValue((session) => session.firstQuestionNumber + index);
  const isNumeric = useSessionValue((session) => isNumericQuestion(session, questionNumber));
  const followsNumeric = useSessionValue((session) => isNumericQuestion(session, questionNumber - 1));
  const isReadOnly = useSessionValue((session) => session.state === 'submitted');
  const isShaded = Math.floor(index / GROUP_SIZE) % 2 === 1;
  const hasRule = index % GROUP_SIZE === 0 || isNumeric || followsNumeric;
  const Answer = isNumeric ? DigitColumns : ChoiceBubbles;
  return (
    <View style={[styles.row, isShaded && styles.shadedRow]}>
      <View style={styles.numberCell}>
        <Text maxFontSizeMultiplier={1.2} style={[textStyles.bodyStrong, styles.number]}>
          {questionNumber}
        </Text>
      </View>
      <Answer index={index} questionNumber={questionNumber} isReadOnly={isReadOnly} />
      {hasRule && <View style={styles.rule} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: omrCardColors.paper },
  shadedRow: { backgroundColor: omrCardColors.shadedPaper },
  // A border would make row heights differ by 1 dp, which leaves gaps between the list's rows.
  rule: { position: 'absolute', left: 0, right: 0, top: 0, height: 1, backgroundColor: omrCardColors.print },
  numberCell: {
    width: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: omrCardColors.print,
    backgroundColor: omrCardColors.numberColumn,
  },
  number: { color: omrCardColors.numberPrint },
  choices: { flex: 1, flexDirection: 'row', paddingVertical: 1 },
});
