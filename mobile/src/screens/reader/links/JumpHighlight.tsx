import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { inflateRect } from '../../../domain/geometry';
import { denormalizeRect } from '../../../domain/pageSpace';
import { lightPalette } from '../../../theme/palettes';
import { radius, spacing } from '../../../theme/tokens';
import { PageOverlay } from '../pane/PageOverlay';
import type { PaneController } from '../pane/paneController';
import { useReaderStore } from '../ReaderContext';
import type { PageRegion } from '../readerStore';

const HIGHLIGHT_DURATION_MS = 2500;

interface JumpHighlightProps {
  paneId: number;
  pane: PaneController;
  region: PageRegion;
}

/** Briefly outlines the region that a jump led to, since a two-column page has two questions at that height. */
export function JumpHighlight({ paneId, pane, region }: JumpHighlightProps): ReactNode {
  const { updatePane } = useReaderStore();
  const { page, rect } = region;

  useEffect(() => {
    const timer = setTimeout(() => updatePane(paneId, { highlightedRegion: null }), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [updatePane, paneId, region]);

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
