import type { SharedValue } from 'react-native-reanimated';
import { findDropTarget, getDropArea } from '../../../domain/clips/dropTarget';
import type { Document } from '../../../domain/entities/document';
import type { Page } from '../../../domain/entities/page';
import { containsPoint, type Point, type Rect } from '../../../domain/geometry';
import { convertPageRectToPane } from '../../../domain/pageSpace';
import type { ClipDrop } from '../../../services/clips/addClipsToNote';
import type { PaneController } from '../pane/paneController';

/** Where a clip would go if it were released now. */
export interface DropLocation {
  note: Document;
  /** Undefined beside the pages, where the clip goes to the end of the note. */
  drop?: ClipDrop;
  /** In window coordinates. */
  paneFrame: Rect;
  /** The receiving area in pane coordinates, or null when it is not on the page under the pointer. */
  area: Rect | null;
}

/** The first part of a clip. */
export interface ClipPreview {
  page: Page;
  /** 0–1 over `page`. */
  rect: Rect;
  /** Undefined until the clip has been captured. */
  imagePath: string | undefined;
}

export interface ClipDrag {
  /** In window coordinates. */
  pointer: SharedValue<Point>;
  preview: ClipPreview;
  location: DropLocation | null;
}

/** Returns null when `windowPoint` is outside `pane`. */
export async function findDropLocation(pane: PaneController, windowPoint: Point): Promise<DropLocation | null> {
  const frame = await pane.measureWindowFrame();
  const note = pane.documentStore.getState().document;
  if (!note || !frame || !containsPoint(frame, windowPoint)) return null;
  const pageLocation = pane.findPageAt({ x: windowPoint.x - frame.x, y: windowPoint.y - frame.y });
  if (!pageLocation) return { note, paneFrame: frame, area: null };

  const { page, pagePoint, pageFrame } = pageLocation;
  const area = getDropArea(findDropTarget(page, pane.getAnnotations(page.id), pagePoint));
  return {
    note,
    drop: { pageId: page.id, point: pagePoint },
    paneFrame: frame,
    area: area && convertPageRectToPane(area, pageFrame, page),
  };
}
