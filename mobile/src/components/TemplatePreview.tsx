import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { PAPER_DIMENSIONS, type TemplateOptions } from '../domain/entities/page';
import { describeTemplate } from '../domain/templates/describeTemplate';
import { thickenLines } from '../domain/templates/thickenLines';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';
import { fontFamilies } from '../theme/typography';

/** The distance from the middle of a line of text to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.35;

/** An empty template page that fills its parent's width. */
export const TemplatePreview = memo(function TemplatePreview({
  templateId,
  size,
  backgroundColor,
}: TemplateOptions): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height } = PAPER_DIMENSIONS[size];
  const labels = t('templateLabels', { returnObjects: true });
  const { boxes, lines, texts } = thickenLines(describeTemplate({ templateId, width, height }, { labels }));
  return (
    <View aria-hidden style={[styles.page, { aspectRatio: width / height, backgroundColor }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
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
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  page: { width: '100%', overflow: 'hidden', borderRadius: radius.sm, borderWidth: 1, borderColor: colors.divider },
}));
