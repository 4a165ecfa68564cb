import { createStore, type StoreApi } from 'zustand';
import type { Page } from '../../../domain/entities/page';
import { containsPoint, type Point } from '../../../domain/geometry';
import type { PageRegion, SwipeSelection } from '../../../services/questions/questionFinder';
import type { Services } from '../../../services/services';

/** What the clip tool has selected in one pane. */
export interface ClipSelection {
  id: string;
  kind: 'lasso' | 'question' | 'passage';
  questionNumber: number | null;
  /** In reading order. Never empty. */
  regions: readonly PageRegion[];
  /** The index in `regions` of the one that the gesture was on. */
  anchorIndex: number;
  /** The shared passage that a question needs. */
  passageRegions: readonly PageRegion[];
  includesPassage: boolean;
  /** Whether the clip is a screenshot, which shows annotations, instead of a rendering of the PDF. */
  includesMarks: boolean;
}

interface ClipSelectionState {
  selection: ClipSelection | null;
  isSearching: boolean;
}

export interface ClipSelectionStore extends StoreApi<ClipSelectionState> {
  selectLasso(region: PageRegion): void;
  /** `points` are 0–1 over `page`. The result is `superseded` when the selection changed during the search. */
  selectSwipe(
    documentPages: readonly Page[],
    page: Page,
    points: readonly Point[],
  ): Promise<'selected' | 'notFound' | 'superseded'>;
  updateSelection(fields: Partial<ClipSelection>): void;
  clearSelection(): void;
}

export function createClipSelectionStore({
  questionFinder,
  createId,
}: Pick<Services, 'questionFinder' | 'createId'>): ClipSelectionStore {
  const store = createStore<ClipSelectionState>(() => ({ selection: null, isSearching: false }));

  function setSelection(selection: ClipSelection | null): void {
    store.setState({ selection, isSearching: false });
  }

  function createSelection(kind: ClipSelection['kind'], regions: readonly PageRegion[]): ClipSelection {
    return {
      id: createId(),
      kind,
      regions,
      questionNumber: null,
      anchorIndex: 0,
      passageRegions: [],
      includesPassage: true,
      includesMarks: kind === 'lasso',
    };
  }

  function createSwipeSelection(target: SwipeSelection, page: Page, points: readonly Point[]): ClipSelection {
    const swipedIndex = target.regions.findIndex(
      (region) => region.pageId === page.id && points.some((point) => containsPoint(region, point)),
    );
    const selection = { ...createSelection(target.kind, target.regions), anchorIndex: Math.max(swipedIndex, 0) };
    if (target.kind === 'passage') return selection;
    return { ...selection, questionNumber: target.questionNumber, passageRegions: target.passageRegions };
  }

  return {
    ...store,
    selectLasso: (region) => setSelection(createSelection('lasso', [region])),
    async selectSwipe(documentPages, page, points) {
      store.setState({ selection: null, isSearching: true });
      const searchState = store.getState();
      try {
        const target = await questionFinder.findSwipeSelection(documentPages, page.index, points);
        if (store.getState() !== searchState) return 'superseded';
        setSelection(target && createSwipeSelection(target, page, points));
        return target ? 'selected' : 'notFound';
      } catch (error) {
        if (store.getState() === searchState) setSelection(null);
        throw error;
      }
    },
    updateSelection(fields) {
      const { selection } = store.getState();
      if (selection) setSelection({ ...selection, ...fields });
    },
    clearSelection: () => setSelection(null),
  };
}
