import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clampValue } from '../../../../domain/geometry';
import type { PageBounds } from '../../../../domain/tools/selectionEdits';
import { spacing } from '../../../../theme/tokens';
import type { PaneController } from '../../pane/paneController';
import { FloatingBar } from '../FloatingBar';
import { readPaneRect } from './readPaneRect';

/** Clears the selection's frame above the anchor, and its handle below. */
const GAP_ABOVE_DP = spacing.xl;
const GAP_BELOW_DP = spacing.xxxl;
/** Off screen, because a merely transparent bar would cover its anchor and take its touches. */
const UNMEASURED_X_DP = -10_000;

interface AnchoredBarProps {
  pane: PaneController;
  anchor: PageBounds;
  label: string;
  children: ReactNode;
}

/** A floating bar above `anchor`, or below it at the top of the pane. It stays inside the pane while `anchor` does. */
export function AnchoredBar({ pane: { viewport }, anchor, label, children }: AnchoredBarProps): ReactNode {
  const { bounds } = anchor;
  const { id, width: pageWidth } = anchor.page;
  const barSize = useSharedValue({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const rect = readPaneRect(viewport, { id, width: pageWidth }, bounds);
    const { paneSize } = viewport.bounds.get();
    const { width, height } = barSize.get();
    const yAbove = rect.y - GAP_ABOVE_DP - height;
    const y = yAbove >= 0 ? yAbove : Math.min(rect.y + rect.h + GAP_BELOW_DP, paneSize.height - height);
    const x = clampValue(rect.x + (rect.w - width) / 2, spacing.xs, paneSize.width - width - spacing.xs);
    return { transform: [{ translateX: width > 0 ? x : UNMEASURED_X_DP }, { translateY: y }] };
  });
  return (
    <Animated.View
      style={[styles.container, positionStyle]}
      onLayout={({ nativeEvent: { layout } }) => barSize.set({ width: layout.width, height: layout.height })}
    >
      <FloatingBar label={label}>{children}</FloatingBar>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, top: 0 },
});
