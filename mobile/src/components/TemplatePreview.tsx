import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { PAPER_DIMENSIONS, type TemplateOptions } from '../domain/entities/page';
import { describePreview } from '../domain/templates/describePreview';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';
import { fontFamilies } from '../theme/typography';

/** The distance from the middle of a line of text to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.35;
const BORDER_WIDTH_DP = 1;

interface TemplateDrawingProps extends Pick<TemplateOptions, 'templateId' | 'size'> {
  widthDp: number;
}

function TemplateDrawing({ templateId, size, widthDp }: TemplateDrawingProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, boxes, lines, texts } = describePreview(
    { templateId, ...PAPER_DIMENSIONS[size] },
    t('templateLabels', { returnObjects: true }),
    PixelRatio.getPixelSizeForLayoutSize(widthDp),
  );
  return (
    <Svg
      width={widthDp}
      height={Math.ceil((widthDp * height) / width)}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMinYMin meet"
      style={StyleSheet.absoluteFill}
    >
      {boxes.map((box, index) => (
        <Rect
          key={index}
          x={box.x}
          y={box.y}
          width={box.w}
          height={box.h}
          rx={box.cornerRadius}
          fill={box.fillColor ?? 'none'}
          stroke={box.strokeColor ?? 'none'}
          strokeWidth={box.strokeWidth}
        />
      ))}
      {lines.map(({ start, end, color, width: lineWidth }, index) => (
        <Line key={index} x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={color} strokeWidth={lineWidth} />
      ))}
      {texts.map(({ text, x, y, w, h, fontSize, color, align }, index) => (
        <Text
          key={index}
          x={align === 'left' ? x : x + w}
          y={y + h / 2 + fontSize * BASELINE_OFFSET}
          textAnchor={align === 'left' ? 'start' : 'end'}
          fontFamily={fontFamilies.semiBold}
          fontSize={fontSize}
          fill={color}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}

/** An empty template page that fills its parent's width. */
export const TemplatePreview = memo(function TemplatePreview({
  templateId,
  size,
  backgroundColor,
}: TemplateOptions): ReactNode {
  const styles = useStyles();
  const [widthDp, setWidthDp] = useState(0);
  const { width, height } = PAPER_DIMENSIONS[size];
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidthDp(Math.floor(nativeEvent.layout.width) - 2 * BORDER_WIDTH_DP)}
      style={[styles.page, { aspectRatio: width / height, backgroundColor }]}
    >
      {widthDp > 0 && <TemplateDrawing templateId={templateId} size={size} widthDp={widthDp} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: BORDER_WIDTH_DP,
    borderColor: colors.divider,
  },
}));
