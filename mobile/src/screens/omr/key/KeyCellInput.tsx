import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { type KeyCell, parseCellAnswers, parseCellPoints } from '../../../domain/omr/keyGrid';
import type { SheetFormat } from '../../../domain/omr/sheetFormat';
import { createThemedStyles, useAppTheme } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius } from '../../../theme/tokens';
import { fontFamilies } from '../../../theme/typography';

const MAX_FULL_SIZE_LENGTH = 3;

interface KeyCellInputProps {
  cell: KeyCell;
  format: SheetFormat;
  hasPoints: boolean;
  /** Whether an empty box is displayed as an error. */
  isRequired: boolean;
  onChange(cell: KeyCell): void;
}

export const KeyCellInput = memo(function KeyCellInput({
  cell,
  format,
  hasPoints,
  isRequired,
  onChange,
}: KeyCellInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { questionNumber, answerText, pointsText } = cell;
  const isAnswerInvalid = (isRequired || answerText !== '') && !parseCellAnswers(cell, format);
  const arePointsInvalid = hasPoints && (isRequired || pointsText !== '') && parseCellPoints(cell) === null;
  const isInvalid = isAnswerInvalid || arePointsInvalid;
  return (
    <View style={[styles.cell, isInvalid && styles.invalidCell]}>
      <AppText
        aria-hidden
        isCentered
        variant="footnote"
        color={isInvalid ? 'danger' : 'secondaryLabel'}
        style={styles.number}
      >
        {isInvalid ? `${questionNumber} !` : questionNumber}
      </AppText>
      <TextInput
        selectTextOnFocus
        aria-label={t('omrKey.cellAnswer', { questionNumber })}
        inputMode="numeric"
        maxLength={12}
        value={answerText}
        onChangeText={(text) => onChange({ ...cell, answerText: text })}
        style={[styles.input, answerText.length > MAX_FULL_SIZE_LENGTH && styles.longAnswer]}
      />
      {hasPoints && (
        <TextInput
          selectTextOnFocus
          aria-label={t('omrKey.cellPoints', { questionNumber })}
          inputMode="decimal"
          maxLength={5}
          placeholder={t('omrKey.pointsPlaceholder')}
          placeholderTextColor={colors.tertiaryLabel}
          value={pointsText}
          onChangeText={(text) => onChange({ ...cell, pointsText: text })}
          style={[styles.input, styles.points]}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { overflow: 'hidden', borderRadius: radius.sm, borderWidth: 1, borderColor: colors.divider },
  invalidCell: { borderColor: colors.danger, backgroundColor: colors.dangerContainer },
  number: { paddingVertical: 2, backgroundColor: colors.cardMuted },
  input: {
    width: '100%',
    minHeight: MIN_TOUCH_TARGET_DP,
    padding: 0,
    textAlign: 'center',
    color: colors.label,
    fontFamily: fontFamilies.bold,
    fontSize: 18,
  },
  longAnswer: { fontSize: 12 },
  points: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    color: colors.secondaryLabel,
    fontFamily: fontFamilies.regular,
    fontSize: 13,
  },
}));
