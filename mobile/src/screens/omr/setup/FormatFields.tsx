import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { TextField } from '../../../components/TextField';
import { CHOICE_COUNTS } from '../../../domain/entities/omrSession';
import { EXAM_PRESETS } from '../../../domain/omr/examPresets';
import { getPresetFields, matchesPreset, type SetupField, type SetupForm } from '../../../domain/omr/setupForm';
import { spacing } from '../../../theme/tokens';

interface FormatFieldsProps {
  form: SetupForm;
  getErrorMessage(field: SetupField): string | null;
  onChange(fields: Partial<SetupForm>): void;
}

export function FormatFields({ form, getErrorMessage, onChange }: FormatFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup label={t('omrSetup.preset')}>
        {EXAM_PRESETS.map((preset) => (
          <ChoiceChip
            key={preset.id}
            label={t(`omrSetup.presets.${preset.id}`)}
            isSelected={matchesPreset(form, preset)}
            onPress={() => onChange(getPresetFields(preset))}
          />
        ))}
      </ChipGroup>
      <View style={styles.fieldRow}>
        <TextField
          label={t('omrSetup.questionCount')}
          value={form.questionCountText}
          errorMessage={getErrorMessage('questionCount')}
          inputMode="numeric"
          onChangeText={(questionCountText) => onChange({ questionCountText })}
          style={styles.shortField}
        />
        <TextField
          label={t('omrSetup.firstNumber')}
          value={form.firstNumberText}
          errorMessage={getErrorMessage('firstNumber')}
          inputMode="numeric"
          onChangeText={(firstNumberText) => onChange({ firstNumberText })}
          style={styles.shortField}
        />
        <TextField
          label={t('omrSetup.numericNumbers')}
          value={form.numericNumbersText}
          placeholder={t('omrSetup.numericPlaceholder')}
          errorMessage={getErrorMessage('numericNumbers')}
          keyboardType="numbers-and-punctuation"
          onChangeText={(numericNumbersText) => onChange({ numericNumbersText })}
          style={styles.longField}
        />
        <ChipGroup label={t('omrSetup.choices')}>
          {CHOICE_COUNTS.map((choiceCount) => (
            <ChoiceChip
              key={choiceCount}
              label={t('omrSetup.choiceCount', { choiceCount })}
              isSelected={choiceCount === form.choiceCount}
              onPress={() => onChange({ choiceCount })}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  shortField: { flexGrow: 1, flexBasis: 120 },
  longField: { flexGrow: 1, flexBasis: 190 },
});
