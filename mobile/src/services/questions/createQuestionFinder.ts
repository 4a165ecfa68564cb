import pLimit from 'p-limit';
import QuickLRU from 'quick-lru';
import { splitIntoBatches } from '../../domain/collections';
import type { Page, PdfPage } from '../../domain/entities/page';
import type { DetectedQuestion } from '../../domain/questions/detectedQuestion';
import { detectQuestionsInLayouts } from '../../domain/questions/detectQuestions';
import type { PageLayout } from '../../domain/questions/pageLayout';
import { findSwipeTarget } from '../../domain/questions/swipeTarget';
import type { Services } from '../services';
import { detectSections, toSwipeSelection } from './documentQuestions';
import { createPageLayoutCache, getOrLoad, getPageKey } from './pageLayoutCache';
import { findPageWindow, type PageWindow, splitByFile } from './pageSequences';
import type { ListSectionsOptions, QuestionFinder, QuestionSection } from './questionFinder';

/** Two panes of four pages. Older prefetches are for pages that have left the screen. */
const MAX_VISIBLE_PAGE_COUNT = 8;
/** Lets the PDF worker render the next page while this thread analyses the last. */
const CONCURRENT_PAGE_COUNT = 3;

export function createQuestionFinder(
  services: Pick<Services, 'pdfClient' | 'inputActivity' | 'reportError'>,
): QuestionFinder {
  const { getLayout, getLayoutOrBlank } = createPageLayoutCache(services);
  const questionsByWindow = new QuickLRU<string, Promise<DetectedQuestion[]>>({ maxSize: 2 * MAX_VISIBLE_PAGE_COUNT });
  const enqueuePrefetch = pLimit(1);

  function getWindowQuestions({ pages, centerIndex }: PageWindow): Promise<DetectedQuestion[]> {
    return getOrLoad(questionsByWindow, [centerIndex, ...pages.map(getPageKey)].join(), async () => {
      const layouts = pages.map((page, index) => (index === centerIndex ? getLayout(page) : getLayoutOrBlank(page)));
      return detectQuestionsInLayouts(await Promise.all(layouts));
    });
  }

  async function prefetchWindow(pageWindow: PageWindow): Promise<void> {
    for (const page of pageWindow.pages) {
      await services.inputActivity.waitUntilIdle();
      if (enqueuePrefetch.pendingCount >= MAX_VISIBLE_PAGE_COUNT) return;
      await getLayoutOrBlank(page);
    }
    await getWindowQuestions(pageWindow);
  }

  async function listSections(
    documentPages: readonly Page[],
    { onProgress, signal }: ListSectionsOptions = {},
  ): Promise<QuestionSection[] | null> {
    const sequences = splitByFile(documentPages);
    const totalPageCount = sequences.flat().length;
    const sections: QuestionSection[] = [];
    let completedPageCount = 0;

    async function loadLayout(page: PdfPage): Promise<PageLayout> {
      const layout = await getLayoutOrBlank(page);
      completedPageCount++;
      onProgress?.(completedPageCount, totalPageCount);
      return layout;
    }

    for (const pages of sequences) {
      const layouts: PageLayout[] = [];
      for (const batch of splitIntoBatches(pages, CONCURRENT_PAGE_COUNT)) {
        if (signal?.aborted) return null;
        layouts.push(...(await Promise.all(batch.map(loadLayout))));
      }
      sections.push(...detectSections(pages, layouts, sections.length));
    }
    return signal?.aborted ? null : sections;
  }

  return {
    prefetchPage(documentPages, pageIndex) {
      const pageWindow = findPageWindow(documentPages, pageIndex);
      if (pageWindow) enqueuePrefetch(prefetchWindow, pageWindow).catch(services.reportError);
    },
    async findSwipeSelection(documentPages, pageIndex, swipePoints) {
      const pageWindow = findPageWindow(documentPages, pageIndex);
      if (!pageWindow) return null;
      const target = findSwipeTarget(await getWindowQuestions(pageWindow), pageWindow.centerIndex, swipePoints);
      return target && toSwipeSelection(target, pageWindow.pages);
    },
    listSections,
  };
}
