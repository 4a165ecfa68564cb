import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { listBookmarks } from '../../../db/repositories/bookmarkRepository';
import type { Bookmark } from '../../../domain/entities/annotation';
import type { DocumentStore } from '../../../stores/documentStore';
import { useDocumentRecords } from '../useDocumentRecords';

interface Bookmarks {
  query: UseQueryResult<Bookmark[]>;
  bookmarkedPageIds: ReadonlySet<string>;
  toggleBookmark(pageId: string): void;
}

export function useBookmarks({ documentId, applyEdit }: DocumentStore): Bookmarks {
  const { createId, clock } = useServices();
  const query = useDocumentRecords(documentId, 'bookmarks', listBookmarks);
  const bookmarks = query.data;
  return {
    query,
    bookmarkedPageIds: useMemo(() => new Set(bookmarks?.map((bookmark) => bookmark.pageId)), [bookmarks]),
    toggleBookmark(pageId) {
      const pageBookmarks = bookmarks?.filter((bookmark) => bookmark.pageId === pageId) ?? [];
      if (pageBookmarks.length > 0) applyEdit({ before: { bookmarks: pageBookmarks }, after: {} });
      else applyEdit({ before: {}, after: { bookmarks: [{ id: createId(), pageId, createdAt: clock.getTime() }] } });
    },
  };
}
