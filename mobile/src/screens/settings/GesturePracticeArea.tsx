import { Canvas, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { Stroke } from '../../domain/entities/stroke';
import type { TextRun } from '../../domain/pageText';
import { drawStroke, orderStrokes } from '../../rendering/drawStroke';
import { recordPicture } from '../../rendering/recordPicture';
import { createThemedStyles } from '../../theme/appTheme';
import { lightPalette } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { PRACTICE_PAGE, PRACTICE_PAGE_FRAME, usePracticePen } from './usePracticePen';

const FONT_SIZE_DP = 17;

/** Two lines of text on which the user tries the pen gestures. */
export function GesturePracticeArea(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [runs, setRuns] = useState<readonly TextRun[]>([]);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const { panGesture, livePicture } = usePracticePen(runs, (stroke) => setStrokes((previous) => [...previous, stroke]));
  const lastStroke = strokes.at(-1);
  const strokePicture = useMemo(
    () =>
      recordPicture(PRACTICE_PAGE_FRAME, (canvas) => {
        for (const stroke of orderStrokes(strokes)) drawStroke(canvas, stroke, PRACTICE_PAGE);
      }),
    [strokes],
  );

  function recordRun(text: string, { x, y, width, height }: LayoutRectangle): void {
    const run = { text, x, y: y + (height - FONT_SIZE_DP) / 2, w: width, h: FONT_SIZE_DP };
    setRuns((previous) => [...previous.filter((other) => other.text !== text), run]);
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="secondaryLabel" aria-live="polite">
          {lastStroke ? t(`tools.gestures.results.${lastStroke.tool}`) : t('tools.gestures.practiceArea')}
        </AppText>
        <IconButton
          icon="eraser"
          label={t('tools.gestures.clear')}
          disabled={!lastStroke}
          onPress={() => setStrokes([])}
        />
      </View>
      <GestureDetector gesture={panGesture}>
        <View role="group" aria-label={t('tools.gestures.practiceArea')} collapsable={false} style={styles.paper}>
          {[t('tools.gestures.underlineSample'), t('tools.gestures.highlightSample')].map((text) => (
            <Text
              key={text}
              allowFontScaling={false}
              numberOfLines={1}
              onLayout={({ nativeEvent }) => recordRun(text, nativeEvent.layout)}
              style={styles.sample}
            >
              {text}
            </Text>
          ))}
          <View style={styles.inkLayer}>
            <Canvas style={styles.canvas}>
              <Picture picture={strokePicture} />
              <Picture picture={livePicture} />
            </Canvas>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  paper: {
    alignItems: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: PRACTICE_PAGE.backgroundColor,
    // A border would offset the ink layer from the touch coordinates.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  sample: { fontSize: FONT_SIZE_DP, fontFamily: fontFamilies.regular, color: lightPalette.label },
  inkLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
}));
