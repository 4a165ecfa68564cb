import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../../components/AppText';
import { ChoiceChip } from '../../../../components/ChoiceChip';
import { SwitchRow } from '../../../../components/SwitchRow';
import { Touchable } from '../../../../components/Touchable';
import { useToolOptions } from '../../../../contexts/ToolProvider';
import {
  ERASER_DIAMETERS_DP,
  ERASER_MODES,
  ERASER_SIZES,
  getInkStyle,
  INK_WIDTHS_PT,
  type InkToolId,
  selectInkColor,
  type ToolOptions,
} from '../../../../domain/tools/toolOptions';
import { HIGHLIGHTER_OPACITY } from '../../../../rendering/inkStyle';
import { createThemedStyles } from '../../../../theme/appTheme';
import { lightPalette } from '../../../../theme/palettes';
import { radius, spacing } from '../../../../theme/tokens';
import { InkPalette } from '../InkPalette';

const MILLIMETRES_PER_POINT = 25.4 / 72;
/** The dp per page point of the sample stroke, close to that of a page on a tablet. */
const SAMPLE_SCALE = 1.5;
const SAMPLE_PATHS = {
  pen: 'M32 44C52 44 76 14 62 14S50 50 74 50S112 22 100 22S94 48 116 48S146 20 160 24S168 46 188 44S224 24 252 30',
  highlighter: 'M40 38C90 18 120 26 142 32S200 44 244 26',
};

interface SizeOptionProps {
  label: string;
  /** The size of the mark that illustrates the option. */
  markSize: Pick<ViewStyle, 'width' | 'height'>;
  isSelected: boolean;
  onPress(): void;
}

function SizeOption({ label, markSize, isSelected, onPress }: SizeOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.sizeOption, isSelected && styles.selectedSizeOption]}
    >
      <View style={styles.markFrame}>
        <View style={[styles.mark, markSize]} />
      </View>
      <AppText variant="footnote" color={isSelected ? 'label' : 'tertiaryLabel'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface OptionPanelProps {
  onSelect(changes: Partial<ToolOptions>): void;
}

export function InkOptions({ toolId, onSelect }: OptionPanelProps & { toolId: InkToolId }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [options] = useToolOptions();
  const inkStyle = getInkStyle(options, toolId);
  return (
    <>
      <View aria-hidden style={styles.sample}>
        <Svg width="100%" height={64} viewBox="0 0 284 64">
          <Path
            d={SAMPLE_PATHS[toolId]}
            fill="none"
            stroke={inkStyle.color}
            strokeWidth={inkStyle.width * SAMPLE_SCALE}
            strokeOpacity={toolId === 'pen' ? 1 : HIGHLIGHTER_OPACITY}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View role="radiogroup" aria-label={t('tools.width')} style={styles.row}>
        {INK_WIDTHS_PT[toolId].map((width) => (
          <SizeOption
            key={width}
            label={t('tools.millimetres', { value: (width * MILLIMETRES_PER_POINT).toFixed(1) })}
            markSize={{ width: 28, height: toolId === 'pen' ? width * SAMPLE_SCALE : width }}
            isSelected={width === inkStyle.width}
            onPress={() => onSelect({ [toolId]: { ...options[toolId], width } })}
          />
        ))}
      </View>
      <InkPalette
        toolId={toolId}
        selectedColor={inkStyle.color}
        onSelect={(color) => onSelect({ [toolId]: selectInkColor(options[toolId], color) })}
      />
    </>
  );
}

export function EraserOptions({ onSelect }: OptionPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [options, updateOptions] = useToolOptions();
  return (
    <>
      <View role="radiogroup" aria-label={t('tools.eraser.mode')} style={styles.row}>
        {ERASER_MODES.map((eraserMode) => (
          <ChoiceChip
            key={eraserMode}
            label={t(`tools.eraser.modes.${eraserMode}`)}
            isSelected={eraserMode === options.eraserMode}
            onPress={() => onSelect({ eraserMode })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('tools.eraser.size')} style={styles.row}>
        {ERASER_SIZES.map((eraserSize) => (
          <SizeOption
            key={eraserSize}
            label={t(`tools.eraser.sizes.${eraserSize}`)}
            markSize={{ width: ERASER_DIAMETERS_DP[eraserSize], height: ERASER_DIAMETERS_DP[eraserSize] }}
            isSelected={eraserSize === options.eraserSize}
            onPress={() => onSelect({ eraserSize })}
          />
        ))}
      </View>
      <SwitchRow
        label={t('tools.eraser.highlighterOnly')}
        isOn={options.erasesHighlighterOnly}
        onChange={(erasesHighlighterOnly) => updateOptions({ erasesHighlighterOnly })}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sample: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radius.md,
    // Ink is shown on paper, which is light in both themes.
    backgroundColor: lightPalette.background,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
  sizeOption: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedSizeOption: { borderColor: colors.outline, backgroundColor: colors.cardMuted },
  markFrame: { height: 36, justifyContent: 'center' },
  mark: { borderRadius: radius.pill, backgroundColor: colors.secondaryLabel },
}));
