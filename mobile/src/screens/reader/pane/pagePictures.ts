import type { SkPicture } from '@shopify/react-native-skia';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { NO_ANNOTATIONS } from '../../../domain/documentContent';
import type { Page } from '../../../domain/entities/page';
import { applyAnnotationEdit, filterByOmrSession } from '../../../domain/pageAnnotations';
import { createClipImageCache } from '../../../rendering/clipImages';
import type { PageDrawing } from '../../../rendering/drawPage';
import { createPageRecorder, PICTURE_LAYERS, type PictureLayer } from '../../../rendering/pageRecorder';
import { recordPicture } from '../../../rendering/recordPicture';
import { scheduleDisposal } from '../../../rendering/scheduleDisposal';
import type { Services } from '../../../services/services';
import type { PaneController } from './paneController';

export type DrawingContext = Pick<PageDrawing, 'fonts' | 'labels' | 'reviewCounts'>;

/** The pictures of one mounted page. They are shared values, so an edit reaches the screen without a React render. */
export interface PagePictures {
  page: Page;
  layers: Record<PictureLayer, SharedValue<SkPicture>>;
  /** Records whatever has changed since the last call. */
  updatePictures(): void;
  dispose(): void;
}

export function createPagePictures(
  services: Pick<Services, 'fileStorage' | 'inputActivity' | 'reportError'>,
  pane: PaneController,
  page: Page,
  getContext: () => DrawingContext,
): PagePictures {
  const emptyPicture = recordPicture({ x: 0, y: 0, w: 0, h: 0 }, () => undefined);
  const layers = {
    highlights: makeMutable(emptyPicture),
    base: makeMutable(emptyPicture),
    recent: makeMutable(emptyPicture),
  };
  const displayedPictures = { highlights: emptyPicture, base: emptyPicture, recent: emptyPicture };
  const imageCache = createClipImageCache(services, updatePictures);
  const recorder = createPageRecorder({
    onPicture: displayPicture,
    waitUntilIdle: services.inputActivity.waitUntilIdle,
  });
  let recordedInputs: object | null = null;

  function displayPicture(layer: PictureLayer, picture: SkPicture): void {
    const previousPicture = displayedPictures[layer];
    displayedPictures[layer] = picture;
    layers[layer].set(picture);
    if (previousPicture !== emptyPicture) scheduleDisposal(previousPicture);
  }

  function updatePictures(): void {
    const { annotationsByPageId, draft } = pane.documentStore.getState();
    const storedAnnotations = annotationsByPageId.get(page.id) ?? NO_ANNOTATIONS;
    const annotations = draft ? applyAnnotationEdit(storedAnnotations, page.id, draft) : storedAnnotations;
    const resources = {
      ...getContext(),
      clipImages: imageCache.requestImages(annotations.clips.map((clip) => clip.imagePath)),
      revealedMaskIds: pane.store.getState().revealedMaskIds,
    };
    const inputs = { ...annotations, ...resources };
    if (shallow(inputs, recordedInputs)) return;
    recordedInputs = inputs;
    recorder.setDrawing({ ...resources, page, annotations: filterByOmrSession(annotations, pane.omrSessionId) });
  }

  return {
    page,
    layers,
    updatePictures,
    dispose() {
      recorder.dispose();
      imageCache.dispose();
      for (const layer of PICTURE_LAYERS) displayPicture(layer, emptyPicture);
    },
  };
}
