import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { PictureLayer } from '../../../rendering/pageRecorder';
import { PageGroup } from './PageGroup';
import type { PagePictures } from './pagePictures';
import type { PaneController } from './paneController';
import type { ReaderPaneProps } from './ReaderPane';
import { usePagePictures } from './usePagePictures';

interface PictureCanvasProps {
  pane: PaneController;
  pagePictures: readonly PagePictures[];
  layer: PictureLayer;
  children?: ReactNode;
}

const PictureCanvas = memo(function PictureCanvas({ pane, pagePictures, layer, children }: PictureCanvasProps) {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      {pagePictures.map(({ page, layers }) => (
        <PageGroup key={page.id} pane={pane} page={page}>
          <Picture picture={layers[layer]} />
        </PageGroup>
      ))}
      {children}
    </Canvas>
  );
});

type InkCanvasesProps = Pick<ReaderPaneProps, 'pane' | 'liveLayer' | 'renderPageLayer' | 'reviewCounts'>;

/** A canvas redraws entirely on any change, so whatever changes while the pen moves has a canvas of its own. */
export function InkCanvases({ pane, liveLayer, renderPageLayer, reviewCounts }: InkCanvasesProps): ReactNode {
  const pagePictures = usePagePictures(pane, reviewCounts);
  const mountedPages = useStore(pane.store, (state) => state.mountedPages);
  return (
    <>
      <PictureCanvas pane={pane} pagePictures={pagePictures} layer="base" />
      <PictureCanvas pane={pane} pagePictures={pagePictures} layer="recent">
        {renderPageLayer &&
          mountedPages.map((page) => (
            <PageGroup key={page.id} pane={pane} page={page}>
              {renderPageLayer(page)}
            </PageGroup>
          ))}
        {liveLayer}
      </PictureCanvas>
    </>
  );
}
