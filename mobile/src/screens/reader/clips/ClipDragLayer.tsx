import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { StoredImage } from '../../../components/StoredImage';
import { inflateRect, type Rect } from '../../../domain/geometry';
import { denormalizeRect } from '../../../domain/pageSpace';
import { lightPalette } from '../../../theme/palettes';
import { radius, spacing, TRANSITION_DURATION_MS } from '../../../theme/tokens';
import { useReaderState } from '../ReaderContext';
import type { ClipDrag, DropLocation } from './clipDrag';
import { clipFrameStyles } from './clipFrameStyles';
import { ClipNotice } from './ClipNotice';

const MAX_PREVIEW_SIDE_DP = 260;
const INITIAL_SCALE = 0.9;
const TILT_DEGREES = -3;

function getRectStyle({ x, y, w, h }: Rect): ViewStyle {
  return { left: x, top: y, width: w, height: h };
}

function DropHighlight({ location: { paneFrame, area } }: { location: DropLocation }): ReactNode {
  const { t } = useTranslation();
  const rect = area ? inflateRect(area, spacing.xs) : inflateRect({ ...paneFrame, x: 0, y: 0 }, -spacing.xs);
  return (
    <View style={[styles.pane, getRectStyle(paneFrame)]}>
      <View role="img" aria-label={t('clips.dropArea')} style={[clipFrameStyles.frame, getRectStyle(rect)]} />
      {!area && <ClipNotice message={t('clips.nextFreeSpace')} />}
    </View>
  );
}

function LiftedClip({ drag: { pointer, preview } }: { drag: ClipDrag }): ReactNode {
  const { page, rect, imagePath } = preview;
  const scale = Math.min(1, MAX_PREVIEW_SIDE_DP / Math.max(rect.w * page.width, rect.h * page.height));
  const pageSize = { width: page.width * scale, height: page.height * scale };
  const { x, y, w: width, h: height } = denormalizeRect(rect, pageSize);
  const liftProgress = useSharedValue(0);

  useEffect(() => liftProgress.set(withTiming(1, { duration: TRANSITION_DURATION_MS })), [liftProgress]);

  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - width / 2 },
      { translateY: pointer.get().y - height / 2 },
      { rotate: `${TILT_DEGREES * liftProgress.get()}deg` },
      { scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * liftProgress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.clip, liftStyle]}>
      <View style={[styles.content, { width, height }]}>
        {/* The page's thumbnail shows until the sharp image has been captured. */}
        <View style={[styles.thumbnail, { left: -x, top: -y }]}>
          <PageThumbnail page={page} width={pageSize.width} />
        </View>
        {imagePath !== undefined && <StoredImage path={imagePath} style={{ width, height }} />}
      </View>
    </Animated.View>
  );
}

/** Displays a dragged clip and the area that would receive it. Its parent covers the window. */
export function ClipDragLayer(): ReactNode {
  const drag = useReaderState((state) => state.clipDrag);
  if (!drag) return null;
  return (
    <View style={styles.layer}>
      {drag.location && <DropHighlight location={drag.location} />}
      <LiftedClip drag={drag} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  pane: { position: 'absolute', overflow: 'hidden' },
  clip: {
    position: 'absolute',
    left: -spacing.sm,
    top: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: lightPalette.outline,
    backgroundColor: lightPalette.card,
    boxShadow: `0 14px 32px -8px ${lightPalette.scrim}`,
  },
  content: { overflow: 'hidden' },
  thumbnail: { position: 'absolute' },
});
