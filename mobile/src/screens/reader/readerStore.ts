import { createStore, type StoreApi } from 'zustand';
import type { LectureLink, ReadingPosition } from '../../domain/entities/document';
import type { Page } from '../../domain/entities/page';
import type { Rect } from '../../domain/geometry';
import type { PageLayout } from '../../domain/settings';
import type { ClipDrag } from './clips/clipDrag';
import type { PaneController } from './pane/paneController';
import type { ReaderDialog } from './readerDialog';
import type { DocumentSearch } from './search/documentSearch';
import type { SidebarTab } from './sidebar/sidebarTab';

export interface DocumentPaneContent {
  kind: 'document';
  documentId: string;
  /** Overrides the document's last reading position. */
  initialPosition?: ReadingPosition;
  search?: DocumentSearch | null;
  /** The OMR attempt whose ink is displayed, and which new ink belongs to. */
  omrSessionId?: string;
}

export type PaneContent = DocumentPaneContent | { kind: 'lecture'; lecture: LectureLink };

export type DocumentPosition = ReadingPosition & Pick<DocumentPaneContent, 'documentId' | 'omrSessionId'>;

export interface PageRegion {
  page: Page;
  /** In 0–1 coordinates over `page`. */
  rect: Rect;
}

export interface PaneEntry {
  id: number;
  content: PaneContent;
  layout: PageLayout;
  /** The positions that link jumps left, oldest first. */
  backStack: readonly DocumentPosition[];
  highlightedRegion: PageRegion | null;
  /** Null for a lecture, and until a document's pane has mounted. */
  controller: PaneController | null;
}

export interface ReaderState {
  /** One pane, or the two panes of a split view in display order. */
  panes: readonly PaneEntry[];
  /** The document pane that was last touched, on which the top bar and the sidebar act. */
  activePaneId: number;
  isSidebarOpen: boolean;
  sidebarTab: SidebarTab;
  dialog: ReaderDialog | null;
  clipDrag: ClipDrag | null;
}

export interface ReaderStore extends StoreApi<ReaderState> {
  activatePane(paneId: number): void;
  updatePane(paneId: number, fields: Partial<Omit<PaneEntry, 'id'>>): void;
  replaceContent(paneId: number, content: PaneContent): void;
  /** Displays `content` in the pane that is not active, and splits the view when there is none. */
  openInOtherPane(content: PaneContent): void;
  closePane(paneId: number): void;
  /** Null closes the pane's search. */
  setSearch(paneId: number, search: DocumentSearch | null): void;
  openDialog(dialog: ReaderDialog): void;
  closeDialog(): void;
}

export function getActivePane({ panes, activePaneId }: ReaderState): PaneEntry {
  const activePane = panes.find((pane) => pane.id === activePaneId);
  if (!activePane) throw new Error(`no pane has activePaneId ${activePaneId}`);
  return activePane;
}

export function getPaneSearch({ content }: PaneEntry): DocumentSearch | null {
  return content.kind === 'document' ? (content.search ?? null) : null;
}

export function findOtherPane({ panes }: ReaderState, paneId: number): PaneEntry | undefined {
  return panes.find((pane) => pane.id !== paneId);
}

/** The reader always keeps one document pane. */
export function canClosePane(state: ReaderState, paneId: number): boolean {
  return findOtherPane(state, paneId)?.content.kind === 'document';
}

export function createReaderStore(firstContent: DocumentPaneContent, firstLayout: PageLayout): ReaderStore {
  let lastPaneId = 0;
  // Spreads are too small to write on in half of the screen, so a split starts with single pages.
  let layoutBeforeSplit = firstLayout;
  const firstPane = createPane(firstContent, firstLayout);
  const store = createStore<ReaderState>(() => ({
    panes: [firstPane],
    activePaneId: firstPane.id,
    isSidebarOpen: false,
    sidebarTab: 'pages',
    dialog: null,
    clipDrag: null,
  }));

  function createPane(content: PaneContent, layout: PageLayout): PaneEntry {
    lastPaneId += 1;
    return { id: lastPaneId, content, layout, backStack: [], highlightedRegion: null, controller: null };
  }

  function findContent(paneId: number): PaneContent | undefined {
    return store.getState().panes.find((pane) => pane.id === paneId)?.content;
  }

  function updatePane(paneId: number, fields: Partial<PaneEntry>): void {
    store.setState(({ panes }) => ({
      panes: panes.map((pane) => (pane.id === paneId ? { ...pane, ...fields } : pane)),
    }));
  }

  function replaceContent(paneId: number, content: PaneContent): void {
    updatePane(paneId, { content, backStack: [], ...(content.kind === 'lecture' && { controller: null }) });
  }

  function splitPane(pane: PaneEntry, secondContent: PaneContent): void {
    layoutBeforeSplit = pane.layout;
    store.setState({ panes: [{ ...pane, layout: 1 }, createPane(secondContent, 1)] });
  }

  return {
    ...store,
    updatePane,
    replaceContent,
    activatePane(paneId) {
      // A gesture reports from the UI thread, so its pane may have closed or become a lecture in the meantime.
      if (findContent(paneId)?.kind === 'document') store.setState({ activePaneId: paneId });
    },
    openInOtherPane(content) {
      const state = store.getState();
      const otherPane = findOtherPane(state, state.activePaneId);
      if (otherPane) replaceContent(otherPane.id, content);
      else splitPane(getActivePane(state), content);
    },
    closePane(paneId) {
      const otherPane = findOtherPane(store.getState(), paneId);
      if (otherPane?.content.kind !== 'document') return;
      store.setState({ panes: [{ ...otherPane, layout: layoutBeforeSplit }], activePaneId: otherPane.id });
    },
    setSearch(paneId, search) {
      const content = findContent(paneId);
      if (content?.kind === 'document') updatePane(paneId, { content: { ...content, search } });
    },
    openDialog: (dialog) => store.setState({ dialog }),
    closeDialog: () => store.setState({ dialog: null }),
  };
}
