import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { OmrSession } from '../../domain/entities/omrSession';
import { isPdfPage, type PdfPage } from '../../domain/entities/page';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findSheetQuestions, type SheetQuestions } from '../../services/omr/findSheetQuestions';
import { locateSheetQuestions, MAX_AUTOMATIC_PAGE_COUNT } from '../../services/omr/locateSheetQuestions';
import { listSheetPages } from '../../services/omr/sheetPaper';
import type { DocumentQuestion, PageRegion } from '../../services/questions/questionFinder';

export interface QuestionStart {
  page: PdfPage;
  region: PageRegion;
}

export interface PaperQuestions {
  /** Whether the sheet had a paper, which is now in Trash or deleted. */
  isPaperDeleted: boolean;
  /** Null until the pages have been analysed. */
  sheetQuestions: SheetQuestions | null;
  isAnalyzing: boolean;
  hasFailed: boolean;
  /** From 0 to 1. */
  progress: number;
  locateQuestion(question: DocumentQuestion | undefined): QuestionStart | null;
  retryAnalysis(): void;
}

/** Finds the questions of `session` in its paper. `isRequired` also analyses a range of many pages. */
export function usePaperQuestions(session: OmrSession, isRequired: boolean): PaperQuestions {
  const services = useServices();
  const { database, questionFinder } = services;
  const [progress, setProgress] = useState(0);
  const pagesQuery = useLocalQuery({
    queryKey: ['omrSheetPages', session.documentId, session.pageRanges],
    queryFn: () => listSheetPages(database, session),
    dependsOn: ['document'],
  });
  const pages = pagesQuery.data ?? [];
  const isEnabled = pages.length > 0 && (isRequired || pages.length <= MAX_AUTOMATIC_PAGE_COUNT);
  const sectionsQuery = useQuery({
    // Changing the key aborts the analysis, which disabling the query alone would not.
    queryKey: ['omrSections', isEnabled ? pages.map((page) => page.id) : null],
    queryFn: ({ signal }) =>
      questionFinder.listSections(pages, {
        signal,
        onProgress: (completedCount, totalCount) => setProgress(completedCount / totalCount),
      }),
    enabled: isEnabled,
    gcTime: 0,
  });

  // It shares the query's page analyses through the finder's cache, but continues when the screen closes.
  useEffect(() => {
    locateSheetQuestions(services, session.id).catch(services.reportError);
  }, [services, session.id]);

  return {
    isPaperDeleted: session.documentId !== null && pagesQuery.data?.length === 0,
    sheetQuestions: sectionsQuery.data ? findSheetQuestions(sectionsQuery.data, session) : null,
    isAnalyzing: sectionsQuery.isFetching,
    hasFailed: pagesQuery.isError || sectionsQuery.isError,
    progress,
    locateQuestion(question) {
      const region = question?.regions[0];
      const page = region && pages.find(({ id }) => id === region.pageId);
      return region && page && isPdfPage(page) ? { page, region } : null;
    },
    retryAnalysis: () => void (pagesQuery.isError ? pagesQuery : sectionsQuery).refetch(),
  };
}
