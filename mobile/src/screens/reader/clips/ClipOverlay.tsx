import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSetting } from '../../../contexts/SettingsContext';
import type { PaneController } from '../pane/paneController';
import { useReaderState } from '../ReaderContext';
import { ClipNotice } from './ClipNotice';
import type { ClipSelectionStore } from './clipSelectionStore';
import { SelectedClip } from './SelectedClip';

interface ClipOverlayProps {
  paneId: number;
  pane: PaneController;
  selectionStore: ClipSelectionStore;
}

/** What a pane displays above its pages while the clip tool is active. */
export function ClipOverlay({ paneId, pane, selectionStore }: ClipOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { selection, isSearching } = useStore(selectionStore);
  const isActivePane = useReaderState((state) => state.activePaneId === paneId);
  const needsHint = useSetting((settings) => settings.lastClipNoteId === null && !settings.focusMode);

  if (selection) {
    return (
      <SelectedClip
        key={selection.id}
        paneId={paneId}
        pane={pane}
        selection={selection}
        selectionStore={selectionStore}
      />
    );
  }
  if (isSearching) return <ClipNotice key="searching" isBusy message={t('clips.searching')} />;
  return needsHint && isActivePane && <ClipNotice message={t('clips.hint')} />;
}
