import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../theme/tokens';
import { fontFamilies } from '../theme/typography';
import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <AppIcon name="magnify" size={20} color="tertiaryLabel" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.tertiaryLabel}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.label,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
  // Overlaps the border, so that the field keeps its height when the button appears.
  clearButton: { marginVertical: -1 },
}));
