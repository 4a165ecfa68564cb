import { Canvas, Group, Image, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { convertToSkiaRect } from '../../../rendering/paints';
import { HighlightCanvas } from './HighlightCanvas';
import { PageGroup } from './PageGroup';
import type { PagePictures } from './pagePictures';
import type { PaneController } from './paneController';
import type { ReaderPaneProps } from './ReaderPane';
import { useDetailImages } from './useDetailImages';
import { usePagePictures } from './usePagePictures';

interface BaseCanvasProps {
  pane: PaneController;
  pagePictures: readonly PagePictures[];
}

const BaseCanvas = memo(function BaseCanvas({ pane, pagePictures }: BaseCanvasProps): ReactNode {
  const detailImages = useDetailImages(pane);
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      {pagePictures.map(({ page, layers }) => {
        const detail = detailImages.get(page.id);
        return (
          <PageGroup key={page.id} pane={pane} page={page}>
            {detail && (
              // The image is opaque, so it hides this part of the highlight canvas.
              <Group clip={convertToSkiaRect(detail.rect)}>
                <Image image={detail.image} rect={convertToSkiaRect(detail.rect)} fit="fill" />
                <Picture picture={layers.highlights} />
              </Group>
            )}
            <Picture picture={layers.base} />
          </PageGroup>
        );
      })}
    </Canvas>
  );
});

type InkCanvasesProps = Pick<ReaderPaneProps, 'pane' | 'liveLayer' | 'reviewCounts'>;

/** A canvas redraws entirely on any change, so whatever changes while the pen moves has a canvas of its own. */
export function InkCanvases({ pane, liveLayer, reviewCounts }: InkCanvasesProps): ReactNode {
  const pagePictures = usePagePictures(pane, reviewCounts);
  return (
    <>
      <HighlightCanvas pane={pane} pagePictures={pagePictures} />
      <BaseCanvas pane={pane} pagePictures={pagePictures} />
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        {pagePictures.map(({ page, layers }) => (
          <PageGroup key={page.id} pane={pane} page={page}>
            <Picture picture={layers.recent} />
          </PageGroup>
        ))}
        {liveLayer}
      </Canvas>
    </>
  );
}
