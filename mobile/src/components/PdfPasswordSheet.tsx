import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface PdfPasswordSheetProps {
  documentTitle: string;
  errorMessage: string | null;
  isChecking: boolean;
  onSubmit(password: string): void;
  onClose(): void;
}

export function PdfPasswordSheet({
  documentTitle,
  errorMessage,
  isChecking,
  onSubmit,
  onClose,
}: PdfPasswordSheetProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  // A secure field offers no Korean keyboard, so showing the password is also the way to type one in Hangul.
  const [isVisible, setIsVisible] = useState(false);

  function submitPassword(): void {
    if (password !== '' && !isChecking) onSubmit(password);
  }

  const actions = (
    <>
      <ActionButton label={t('common.cancel')} onPress={onClose} />
      <ActionButton
        variant="primary"
        label={t('pdfImport.password.unlock')}
        disabled={password === ''}
        isBusy={isChecking}
        onPress={submitPassword}
      />
    </>
  );
  return (
    <Sheet title={t('pdfImport.password.title')} actions={actions} closesOnBackdropPress={false} onClose={onClose}>
      <AppText color="secondaryLabel">{t('pdfImport.password.message', { title: documentTitle })}</AppText>
      <View style={styles.fieldGroup}>
        <View style={styles.fieldRow}>
          <TextField
            label={t('pdfImport.password.label')}
            value={password}
            secureTextEntry={!isVisible}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            submitBehavior="submit"
            onChangeText={setPassword}
            onSubmitEditing={submitPassword}
            style={styles.field}
          />
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'pdfImport.password.hide' : 'pdfImport.password.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
        {errorMessage !== null && <FieldError message={errorMessage} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fieldGroup: { gap: spacing.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  field: { flex: 1 },
});
