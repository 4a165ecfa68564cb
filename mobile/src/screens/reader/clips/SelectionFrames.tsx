import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanGesture } from 'react-native-gesture-handler';
import type { Rect } from '../../../domain/geometry';
import type { PageRegion } from '../../../services/questions/questionFinder';
import type { PaneController } from '../pane/paneController';
import type { ClipSelection } from './clipSelectionStore';
import { getRegionPage } from './paneRegions';
import { RegionFrame } from './RegionFrame';

interface SelectionFramesProps {
  pane: PaneController;
  selection: ClipSelection;
  isAdjustable: boolean;
  onAdjust(fields: Partial<ClipSelection>): void;
  createDragGesture?(): PanGesture;
}

function formatSelectionLabel({ kind, questionNumber }: ClipSelection, t: TFunction): string {
  return questionNumber === null ? t(`clips.selected.${kind}`) : t('clips.selected.numbered', { questionNumber });
}

function replaceRect(regions: readonly PageRegion[], replacedIndex: number, rect: Rect): PageRegion[] {
  return regions.map((region, index) => (index === replacedIndex ? { ...region, ...rect } : region));
}

/** Outlines each region of `selection` and of its passage. */
export function SelectionFrames({
  pane,
  selection,
  isAdjustable,
  onAdjust,
  createDragGesture,
}: SelectionFramesProps): ReactNode {
  const { t } = useTranslation();
  const { regions, passageRegions } = selection;
  // A lasso is captured when it is drawn, so its region is fixed.
  const hasHandles = isAdjustable && selection.kind !== 'lasso';
  return (
    <>
      {selection.includesPassage &&
        passageRegions.map((region, index) => (
          <RegionFrame
            key={index}
            viewport={pane.viewport}
            page={getRegionPage(pane, region)}
            initialRect={region}
            label={t('clips.selected.passage')}
            hasHandles={hasHandles}
            onAdjust={(rect) => onAdjust({ passageRegions: replaceRect(passageRegions, index, rect) })}
          />
        ))}
      {regions.map((region, index) => (
        <RegionFrame
          key={index}
          viewport={pane.viewport}
          page={getRegionPage(pane, region)}
          initialRect={region}
          label={formatSelectionLabel(selection, t)}
          dragGesture={createDragGesture?.()}
          hasHandles={hasHandles}
          onAdjust={(rect) => onAdjust({ regions: replaceRect(regions, index, rect) })}
        />
      ))}
    </>
  );
}
