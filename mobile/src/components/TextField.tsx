import { type ReactNode, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { createThemedStyles, useAppTheme } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../theme/tokens';
import { fontFamilies } from '../theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, errorMessage, style, autoFocus = false, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus);
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="overline" color="tertiaryLabel">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.tertiaryLabel}
        {...inputProps}
        {...autoFocusProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: MIN_TOUCH_TARGET_DP,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.label,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.outline },
  invalid: { borderColor: colors.danger },
}));
