import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, parseCodeInput } from '../../domain/account/signInInput';
import { createThemedStyles } from '../../theme/appTheme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';

interface CodeFieldProps {
  code: string;
  errorMessage: string | null;
  onChange(code: string): void;
}

/** Six boxes under one text input, so that paste, autofill and screen readers treat the code as a whole. */
export function CodeField({ code, errorMessage, onChange }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[styles.box, index === activeIndex && styles.activeBox, errorMessage !== null && styles.invalidBox]}
          >
            <AppText variant="title" style={styles.digit}>
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
        <TextInput
          aria-label={t('account.code')}
          value={code}
          selection={{ start: code.length, end: code.length }}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  activeBox: { borderColor: colors.outline },
  invalidBox: { borderColor: colors.danger },
  digit: { fontSize: 22, lineHeight: 28 },
  // UIKit sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
