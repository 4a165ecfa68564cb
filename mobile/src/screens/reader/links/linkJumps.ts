import type { DocumentPosition, PageRegion, PaneEntry, ReaderStore } from '../readerStore';

function displaysDocument({ controller }: PaneEntry, documentId: string): boolean {
  return controller?.documentStore.documentId === documentId;
}

function showPosition(
  store: ReaderStore,
  pane: PaneEntry,
  { documentId, omrSessionId, ...position }: DocumentPosition,
): void {
  if (displaysDocument(pane, documentId)) pane.controller?.scrollToPage(position.pageId, position.offsetY);
  else
    store.updatePane(pane.id, { content: { kind: 'document', documentId, omrSessionId, initialPosition: position } });
  store.activatePane(pane.id);
}

/**
 * Follows a link from the pane `paneId`. When only the other pane displays the target document, that pane jumps, so
 * that the link's own page stays in view.
 */
export function jumpToPosition(
  store: ReaderStore,
  paneId: number,
  target: DocumentPosition,
  highlightedRegion: PageRegion | null = null,
): void {
  const { panes } = store.getState();
  const sourcePane = panes.find((pane) => pane.id === paneId);
  if (!sourcePane) return;
  const pane = [sourcePane, ...panes].find((candidate) => displaysDocument(candidate, target.documentId)) ?? sourcePane;
  const position = pane.controller?.getReadingPosition();
  if (pane.controller && position) {
    const { documentStore, omrSessionId } = pane.controller;
    const origin = { ...position, documentId: documentStore.documentId, omrSessionId: omrSessionId ?? undefined };
    store.updatePane(pane.id, { backStack: [...pane.backStack, origin], highlightedRegion });
  }
  showPosition(store, pane, target);
}

/** Returns the pane to where its last jump began, and returns whether there was one. */
export function returnFromJump(store: ReaderStore, paneId: number): boolean {
  const pane = store.getState().panes.find(({ id }) => id === paneId);
  const origin = pane?.backStack.at(-1);
  if (!pane || !origin) return false;
  store.updatePane(paneId, { backStack: pane.backStack.slice(0, -1) });
  showPosition(store, pane, origin);
  return true;
}
