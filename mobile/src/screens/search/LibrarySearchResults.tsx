import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadFailure } from '../../components/LoadFailure';
import { StatusMessage } from '../../components/StatusMessage';
import { ThumbnailRowSkeletons } from '../../components/ThumbnailRow';
import { useServices } from '../../contexts/ServicesContext';
import { createSearchKey } from '../../domain/search/searchKey';
import { useScreenGutter } from '../../hooks/useScreenGutter';
import { searchLibrary, type SearchResultBatch } from '../../services/search/searchLibrary';
import { spacing } from '../../theme/tokens';
import { IndexingProgress } from './IndexingProgress';
import { SearchResultRow } from './SearchResultRow';
import { useIndexProgress } from './useIndexProgress';

function ResultList({ searchText, isIndexing }: { searchText: string; isIndexing: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const gutter = useScreenGutter();
  const searchKey = createSearchKey(searchText);
  const query = useInfiniteQuery({
    queryKey: ['librarySearch', searchKey],
    queryFn: async ({ pageParam, signal }) => ({
      searchKey,
      ...(await searchLibrary(services, searchKey, { remainingDocuments: pageParam, signal })),
    }),
    initialPageParam: undefined as SearchResultBatch['remainingDocuments'] | undefined,
    getNextPageParam: ({ remainingDocuments }) => (remainingDocuments.length > 0 ? remainingDocuments : null),
    placeholderData: keepPreviousData,
    meta: { dependsOn: ['document', 'pageText'] },
    subscribed: useIsFocused(),
  });
  const results = query.data?.pages.flatMap((batch) => batch.results) ?? [];
  const resultsKey = query.data?.pages[0]?.searchKey ?? searchKey;

  if (query.isError) return <LoadFailure onRetry={query.refetch} />;
  if (results.length === 0 && !query.isFetching && !isIndexing) {
    return (
      <StatusMessage
        icon="magnify"
        title={t('search.noResultsTitle', { text: searchText.trim() })}
        message={t('search.noResultsMessage')}
      />
    );
  }
  return (
    <FlashList
      key={resultsKey}
      data={results}
      getItemType={(result) => result.kind}
      keyExtractor={(result) => (result.kind === 'title' ? result.document.id : result.pageId)}
      renderItem={({ item }) => <SearchResultRow result={item} searchKey={resultsKey} searchText={searchText} />}
      ListFooterComponent={query.hasNextPage || results.length === 0 ? <ThumbnailRowSkeletons /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      contentContainerStyle={{ paddingHorizontal: gutter - spacing.lg, paddingBottom: spacing.xl }}
    />
  );
}

/** The titles, PDF pages and memos that match `searchText`. */
export function LibrarySearchResults({ searchText }: { searchText: string }): ReactNode {
  const gutter = useScreenGutter();
  const progress = useIndexProgress();
  return (
    <>
      <View style={{ paddingHorizontal: gutter }}>{progress && <IndexingProgress {...progress} />}</View>
      <ResultList searchText={searchText} isIndexing={progress !== null} />
    </>
  );
}
