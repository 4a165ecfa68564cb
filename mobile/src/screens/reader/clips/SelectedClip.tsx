import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemAt } from '../../../domain/collections';
import type { PaneController } from '../pane/paneController';
import { useReaderState } from '../ReaderContext';
import { findOtherPane } from '../readerStore';
import type { DropLocation } from './clipDrag';
import { ClipMenu } from './ClipMenu';
import { ClipNotice } from './ClipNotice';
import type { ClipSelection, ClipSelectionStore } from './clipSelectionStore';
import { getRegionPage } from './paneRegions';
import { SelectionFrames } from './SelectionFrames';
import { SendClipSheet } from './SendClipSheet';
import { useClipDraft } from './useClipDraft';
import { useClipDrag } from './useClipDrag';
import { useClipErrorToast } from './useClipErrorToast';
import { type ClipDestination, useSendClip } from './useSendClip';

interface SelectedClipProps {
  paneId: number;
  pane: PaneController;
  selection: ClipSelection;
  selectionStore: ClipSelectionStore;
}

/** The frames and menu of a selection, until it is dropped in the other pane or sent to a note. */
export function SelectedClip({ paneId, pane, selection, selectionStore }: SelectedClipProps): ReactNode {
  const { t } = useTranslation();
  const showError = useClipErrorToast();
  const hasDropPane = useReaderState((state) => Boolean(findOtherPane(state, paneId)?.controller));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { updateSelection, clearSelection } = selectionStore;

  const { draft, loadDraft } = useClipDraft(pane, selection, (error) => {
    showError(error);
    clearSelection();
  });
  const sending = useSendClip(paneId, pane, loadDraft);

  function sendClip(destination: ClipDestination): void {
    setIsSheetOpen(false);
    sending.mutate(destination, { onSuccess: clearSelection });
  }

  function handleDrop(location: DropLocation | null): void {
    if (location) sendClip(location);
    else if (!hasDropPane) setIsSheetOpen(true);
  }

  const firstRegion = getItemAt(selection.regions, 0);
  const preview = { page: getRegionPage(pane, firstRegion), rect: firstRegion, imagePath: draft?.parts[0]?.imagePath };
  const { isDragging, createDragGesture } = useClipDrag(paneId, preview, handleDrop);
  const isIdle = !isDragging && !sending.isPending;

  return (
    <>
      <SelectionFrames
        pane={pane}
        selection={selection}
        isAdjustable={isIdle}
        onAdjust={updateSelection}
        createDragGesture={() => createDragGesture().enabled(!sending.isPending)}
      />
      {isIdle && (
        <ClipMenu
          pane={pane}
          selection={selection}
          selectionStore={selectionStore}
          sendLabel={t('clips.send')}
          onSend={() => setIsSheetOpen(true)}
        />
      )}
      {sending.isPending && <ClipNotice isBusy message={t('clips.adding')} />}
      {isSheetOpen && (
        <SendClipSheet paneId={paneId} onSelect={(note) => sendClip({ note })} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
