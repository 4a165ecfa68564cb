import { ClipOp, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { ToolPreview } from '../../../domain/tools/tool';
import { recordPicture } from '../../../rendering/recordPicture';
import { scheduleDisposal } from '../../../rendering/scheduleDisposal';
import { createToolPreviewRenderer } from '../../../rendering/toolPreviewRenderer';
import type { PageLocation } from '../pane/panePointer';

/** Larger than any pane, in dp. */
const PICTURE_BOUNDS = { x: 0, y: 0, w: 10_000, h: 10_000 };
/** Every pointer move replaces the picture, so one timer disposes of this many. */
export const DISPOSAL_BATCH_SIZE = 32;

type PagePlacement = Pick<PageLocation, 'pageFrame' | 'scale'>;

/** What follows the pointer. It is a shared value, so replacing it causes no React render. */
export interface LiveLayer {
  picture: SharedValue<SkPicture>;
  /** Replaces the picture with what `draw` draws in page points. */
  drawOnPage(placement: PagePlacement, draw: (canvas: SkCanvas) => void): void;
  showPreview(placement: PagePlacement, preview: ToolPreview): void;
  clearPicture(): void;
}

export function createLiveLayer(): LiveLayer {
  const emptyPicture = recordPicture(PICTURE_BOUNDS, () => undefined);
  const picture = makeMutable(emptyPicture);
  const renderer = createToolPreviewRenderer();
  const recordedPictures: SkPicture[] = [];

  function displayPicture(nextPicture: SkPicture): void {
    picture.set(nextPicture);
    if (recordedPictures.length >= DISPOSAL_BATCH_SIZE) scheduleDisposal(...recordedPictures.splice(0));
    recordedPictures.push(nextPicture);
  }

  function drawOnPage({ pageFrame, scale }: PagePlacement, draw: (canvas: SkCanvas) => void): void {
    displayPicture(
      recordPicture(PICTURE_BOUNDS, (canvas) => {
        canvas.translate(pageFrame.x, pageFrame.y);
        canvas.scale(scale, scale);
        draw(canvas);
      }),
    );
  }

  return {
    picture,
    drawOnPage,
    showPreview({ pageFrame, scale }, preview) {
      drawOnPage({ pageFrame, scale }, (canvas) => {
        canvas.clipRect(
          { x: 0, y: 0, width: pageFrame.w / scale, height: pageFrame.h / scale },
          ClipOp.Intersect,
          false,
        );
        renderer.drawPreview(canvas, preview, scale);
      });
    },
    clearPicture: () => picture.set(emptyPicture),
  };
}
