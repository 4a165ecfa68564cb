import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { formatAnswers } from '../../../domain/omr/keyGrid';
import { omrCardColors } from '../../../theme/omrCardColors';
import { lightPalette } from '../../../theme/palettes';
import { spacing } from '../../../theme/tokens';
import { textStyles } from '../../../theme/typography';
import { useSessionChange, useSessionValue } from '../SessionContext';
import { Bubble } from './Bubble';
import { type QuestionProps, RowAccessory } from './RowAccessory';

const COLUMN_NAMES = ['hundreds', 'tens', 'ones'] as const;

/** Each column is folded in two, since ten touch targets in a line are taller than a phone's card. */
const DIGIT_ROWS = [0, 1, 2, 3, 4].map((digit) => [digit, digit + 5]);

export function DigitColumns({ index, questionNumber, isReadOnly }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const applyChange = useSessionChange();
  const answer = useSessionValue((session) => session.answers[index] ?? null);
  const markedDigits = useSessionValue((session) => session.digitMarks[index]);
  const acceptedAnswers = useSessionValue((session) => session.answerKey?.[index]);

  function renderColumn(columnName: (typeof COLUMN_NAMES)[number], columnIndex: number): ReactNode {
    const column = t(`omr.sheet.columns.${columnName}`);
    return (
      <View key={columnName} style={[styles.fill, columnIndex > 0 && styles.ruledColumn]}>
        <Text aria-hidden style={[textStyles.footnote, styles.columnName]}>
          {column}
        </Text>
        {DIGIT_ROWS.map((digits, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {digits.map((digit) => (
              <Bubble
                key={digit}
                value={digit}
                label={t('omr.sheet.digit', { questionNumber, column, digit })}
                isMarked={markedDigits?.[columnIndex] === digit}
                isReadOnly={isReadOnly}
                onPress={() => applyChange({ kind: 'toggleDigit', index, columnIndex, digit })}
              />
            ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.header}>
        <Text style={[answer === null ? textStyles.caption : textStyles.title, styles.answer]}>
          {answer ?? t('omr.sheet.blank')}
        </Text>
        {isReadOnly && acceptedAnswers && (
          <Text style={[textStyles.captionStrong, styles.acceptedAnswer]}>
            {t('omrResult.answer', { answers: formatAnswers(acceptedAnswers) })}
          </Text>
        )}
        <RowAccessory index={index} questionNumber={questionNumber} isReadOnly={isReadOnly} />
      </View>
      <View style={styles.row}>{COLUMN_NAMES.map(renderColumn)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  answer: { flex: 1, color: omrCardColors.mark },
  acceptedAnswer: { color: lightPalette.success },
  ruledColumn: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: omrCardColors.print },
  columnName: {
    paddingVertical: 2,
    textAlign: 'center',
    color: omrCardColors.numberPrint,
    backgroundColor: omrCardColors.numberColumn,
  },
});
