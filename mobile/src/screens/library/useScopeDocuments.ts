import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../contexts/SettingsContext';
import { listDocuments } from '../../db/repositories/libraryRepository';
import type { Document } from '../../domain/entities/document';
import type { LibraryScope } from '../../domain/library/libraryItems';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** More documents than the largest screen shows at once. */
const INITIAL_LIMIT = 40;

interface ScopeDocuments {
  query: UseQueryResult<Document[]>;
  loadMore(): void;
}

/** Reads only the start of the list, so that opening the Library costs the same at any size. */
export function useScopeDocuments(scope: LibraryScope): ScopeDocuments {
  const { database } = useServices();
  const sortOrder = useSetting((settings) => (scope.kind === 'recent' ? 'lastOpened' : settings.librarySortOrder));
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const options = { scope, sortOrder, limit };
  const query = useLocalQuery<Document[]>({
    queryKey: ['documents', options],
    queryFn: () => listDocuments(database, options),
    dependsOn: ['document'],
    placeholderData: keepPreviousData,
  });

  function loadMore(): void {
    if (query.data?.length === limit) setLimit(limit * 2);
  }

  return { query, loadMore };
}
