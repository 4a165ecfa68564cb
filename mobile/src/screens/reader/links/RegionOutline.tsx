import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inflateRect } from '../../../domain/geometry';
import { denormalizeRect } from '../../../domain/pageSpace';
import { lightPalette } from '../../../theme/palettes';
import { radius, spacing } from '../../../theme/tokens';
import { PageOverlay } from '../pane/PageOverlay';
import type { PaneController } from '../pane/paneController';
import type { PageRegion } from '../readerStore';

export function RegionOutline({ pane, page, rect }: PageRegion & { pane: PaneController }): ReactNode {
  function renderOutline(scale: number): ReactNode {
    const pageSize = { width: page.width * scale, height: page.height * scale };
    const { x, y, w, h } = inflateRect(denormalizeRect(rect, pageSize), spacing.xs);
    return <View style={[styles.outline, { left: x, top: y, width: w, height: h }]} />;
  }

  return (
    <PageOverlay pane={pane} page={page}>
      {renderOutline}
    </PageOverlay>
  );
}

const styles = StyleSheet.create({
  // Pages keep their light colours in both themes.
  outline: {
    position: 'absolute',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: lightPalette.link,
    boxShadow: `0 0 0 4px ${lightPalette.primary}`,
    pointerEvents: 'none',
  },
});
