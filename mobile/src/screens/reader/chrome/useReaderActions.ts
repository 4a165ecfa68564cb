import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { AppIconName } from '../../../components/AppIcon';
import { useSettingsStore } from '../../../contexts/SettingsContext';
import type { PaneController } from '../pane/paneController';
import { useReaderState, useReaderStore } from '../ReaderContext';
import { findOtherPane, getActivePane, getPaneSearch } from '../readerStore';
import { EMPTY_SEARCH } from '../search/documentSearch';

export interface ReaderAction {
  label: string;
  icon: AppIconName;
  disabled?: boolean;
  /** Set for an action that shows and hides a part of the screen. */
  isExpanded?: boolean;
  onPress(): void;
}

type ActionName = 'sidebar' | 'undo' | 'redo' | 'search' | 'layout' | 'split' | 'focus' | 'more';

/** Returns the actions of the top bar. Those that a narrow bar has no room for are listed in the More menu. */
export function useReaderActions({ documentStore }: PaneController): Record<ActionName, ReaderAction> {
  const { t } = useTranslation();
  const readerStore = useReaderStore();
  const settingsStore = useSettingsStore();
  const status = useStore(documentStore, (state) => state.status);
  const isReady = status === 'ready';
  const isUnavailable = status === 'missing' || status === 'failed';
  const canUndo = useStore(documentStore, (state) => state.canUndo) && isReady;
  const canRedo = useStore(documentStore, (state) => state.canRedo) && isReady;
  const isSidebarOpen = useReaderState((state) => state.isSidebarOpen);
  const isSearchOpen = useReaderState((state) => getPaneSearch(getActivePane(state)) !== null);
  const otherPaneId = useReaderState((state) => findOtherPane(state, state.activePaneId)?.id);
  const isSplit = otherPaneId !== undefined;

  function toggleSplit(): void {
    if (isSplit) readerStore.closePane(otherPaneId);
    else readerStore.openDialog({ kind: 'paneContent', paneId: null });
  }

  return {
    sidebar: {
      label: t('reader.sidebar.action'),
      icon: 'dock-left',
      disabled: isUnavailable && !isSidebarOpen,
      isExpanded: isSidebarOpen,
      onPress: () => readerStore.setState({ isSidebarOpen: !isSidebarOpen }),
    },
    undo: { label: t('common.undo'), icon: 'undo-variant', disabled: !canUndo, onPress: documentStore.undoEdit },
    redo: { label: t('reader.redo'), icon: 'redo-variant', disabled: !canRedo, onPress: documentStore.redoEdit },
    search: {
      label: t('search.inDocument'),
      icon: 'magnify',
      disabled: isUnavailable,
      isExpanded: isSearchOpen,
      onPress: () => readerStore.setSearch(readerStore.getState().activePaneId, isSearchOpen ? null : EMPTY_SEARCH),
    },
    layout: {
      label: t('reader.layout'),
      icon: 'book-open-outline',
      disabled: isUnavailable,
      onPress: () => readerStore.openDialog({ kind: 'layout' }),
    },
    split: {
      label: t(isSplit ? 'reader.split.close' : 'reader.split.action'),
      icon: 'view-split-vertical',
      isExpanded: isSplit,
      onPress: toggleSplit,
    },
    focus: {
      label: t('reader.focusMode'),
      icon: 'fullscreen',
      disabled: isUnavailable,
      onPress: () => settingsStore.setState({ focusMode: true }),
    },
    more: {
      label: t('reader.more'),
      icon: 'dots-horizontal',
      disabled: !isReady,
      onPress: () => readerStore.openDialog({ kind: 'more' }),
    },
  };
}
