import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palettes';
import { fontFamilies, textStyles, type TextVariant } from '../theme/typography';

const HANGUL_PATTERN = /[ㄱ-ㅣ가-힣]/;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'label',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  const { i18n } = useTranslation();
  const isHeading = variant === 'display' || variant === 'heading';
  // The serif typeface has no Hangul, which a document's title can contain in either language.
  const isKoreanHeading = isHeading && (i18n.language === 'ko' || HANGUL_PATTERN.test(String(textProps.children)));
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        textStyles[variant],
        isKoreanHeading && styles.koreanHeading,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  koreanHeading: { fontFamily: fontFamilies.bold },
  centered: { textAlign: 'center' },
});
