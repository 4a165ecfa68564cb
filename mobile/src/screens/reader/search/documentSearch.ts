import type { MatchPosition } from '../../../domain/search/matchNavigation';

/** The state of the search that is open in a pane. */
export interface DocumentSearch {
  text: string;
  /** Null until the first result for `text` has been chosen. */
  currentMatch: MatchPosition | null;
}

export const EMPTY_SEARCH: DocumentSearch = { text: '', currentMatch: null };
