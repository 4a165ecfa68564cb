import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isPdfPage } from '../../../domain/entities/page';
import { isHighlight } from '../../../rendering/drawStroke';
import { PageGroup } from './PageGroup';
import type { PagePictures } from './pagePictures';
import type { PaneController } from './paneController';

interface HighlightCanvasProps {
  pane: PaneController;
  pagePictures: readonly PagePictures[];
}

/**
 * Multiplies highlights with the PDF views under it, so that black print stays black. Blending needs an off-screen
 * layer, so the canvas is mounted only from the first highlighted PDF page onwards.
 */
export const HighlightCanvas = memo(function HighlightCanvas({ pane, pagePictures }: HighlightCanvasProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  const hasHighlights = useStore(pane.documentStore, ({ annotationsByPageId }) =>
    pagePictures.some(({ page }) => isPdfPage(page) && annotationsByPageId.get(page.id)?.strokes.some(isHighlight)),
  );
  if (hasHighlights && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.multiply]}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        {pagePictures.map(({ page, layers }) => (
          <PageGroup key={page.id} pane={pane} page={page}>
            <Picture picture={layers.highlights} />
          </PageGroup>
        ))}
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  multiply: { mixBlendMode: 'multiply' },
});
