import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import type { AnswerKey } from '../../../domain/entities/omrSession';
import { formatNumberList } from '../../../domain/omr/numberLists';
import { type FormKey, getEditableKey } from '../../../domain/omr/setupForm';
import { listQuestionNumbers, type SheetFormat } from '../../../domain/omr/sheetFormat';
import { spacing } from '../../../theme/tokens';
import { KeyEditorSheet } from '../key/KeyEditorSheet';

interface KeyRowProps {
  formKey: FormKey;
  /** Null while the fields that describe the sheet are invalid. */
  format: SheetFormat | null;
  errorMessage: string | null;
  onChange(formKey: FormKey): void;
  onInvalidFormat(): void;
}

export function KeyRow({ formKey, format, errorMessage, onChange, onInvalidFormat }: KeyRowProps): ReactNode {
  const { t } = useTranslation();
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  // The summary shows no answer, since the student is about to take the paper.
  function formatSummary(answerKey: AnswerKey): string {
    const numbers = formatNumberList(listQuestionNumbers({ ...formKey, questionCount: answerKey.length }));
    return t('omrSetup.keySummary', { numbers });
  }

  return (
    <View>
      <ListRow
        icon={formKey.answerKey ? 'check-decagram-outline' : 'key-outline'}
        label={t('omrKey.title')}
        description={formKey.answerKey ? formatSummary(formKey.answerKey) : t('omrSetup.keyHint')}
        onPress={format ? () => setIsEditorOpen(true) : onInvalidFormat}
      />
      {errorMessage !== null && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {isEditorOpen && format && (
        <KeyEditorSheet
          format={format}
          initialKey={getEditableKey(formKey, format)}
          onSave={(key) => onChange({ ...key, firstQuestionNumber: format.firstQuestionNumber, pagesText: null })}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
