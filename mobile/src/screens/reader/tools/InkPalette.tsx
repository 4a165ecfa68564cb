import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { findInkColorName, INK_PALETTES, type InkToolId } from '../../../domain/tools/toolOptions';
import { MIN_TOUCH_TARGET_DP } from '../../../theme/tokens';

export const PALETTE_WIDTH_DP = 7 * MIN_TOUCH_TARGET_DP;

interface InkSwatchProps {
  toolId: InkToolId;
  color: string;
  isSelected: boolean;
  onPress(): void;
}

export function InkSwatch({ toolId, ...swatchProps }: InkSwatchProps): ReactNode {
  const { t } = useTranslation();
  const colorName = findInkColorName(toolId, swatchProps.color);
  return <ColorSwatch {...swatchProps} label={colorName ? t(`tools.colors.${colorName}`) : swatchProps.color} />;
}

interface InkPaletteProps {
  toolId: InkToolId;
  selectedColor?: string;
  onSelect(color: string): void;
}

export function InkPalette({ toolId, selectedColor, onSelect }: InkPaletteProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('tools.color')} style={styles.palette}>
      {Object.values(INK_PALETTES[toolId]).map((color) => (
        <InkSwatch
          key={color}
          toolId={toolId}
          color={color}
          isSelected={color === selectedColor}
          onPress={() => onSelect(color)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { width: PALETTE_WIDTH_DP, flexDirection: 'row', flexWrap: 'wrap' },
});
