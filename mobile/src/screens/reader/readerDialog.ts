/** A sheet of the reader. One is open at a time, and it acts on the active pane unless it names another. */
export type ReaderDialog =
  | { kind: 'more' }
  | { kind: 'layout' }
  | { kind: 'goToPage' }
  /** A null `paneId` splits the view. */
  | { kind: 'paneContent'; paneId: number | null };
