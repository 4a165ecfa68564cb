import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadFailure } from '../../components/LoadFailure';
import { SearchField } from '../../components/SearchField';
import { TabScreenFrame } from '../../components/TabScreenFrame';
import { useServices } from '../../contexts/ServicesContext';
import { createSearchKey } from '../../domain/search/searchKey';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadLibraryOverview } from '../../services/library/loadLibraryOverview';
import { spacing } from '../../theme/tokens';
import { LibrarySearchResults } from '../search/LibrarySearchResults';
import { BackupNotices } from './BackupNotices';
import { DocumentGrid } from './DocumentGrid';
import { LibraryActions } from './LibraryActions';
import { LibraryDialogs } from './LibraryDialogs';
import { LibrarySidebar } from './LibrarySidebar';
import { useLibraryLayout } from './useLibraryLayout';
import { useLibraryState } from './useLibraryState';
import { useTrashPurge } from './useTrashPurge';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { hasSidebar, isWide, gutter } = useLibraryLayout();
  const query = useLocalQuery({
    queryKey: ['libraryOverview'],
    queryFn: () => loadLibraryOverview(services),
    dependsOn: ['folder', 'document'],
    // Keeps the open folder and the scroll position through a long time in the reader.
    gcTime: Infinity,
  });
  const overview = query.data;
  const folderTree = overview?.folderTree ?? [];
  const hasDocuments = Boolean(overview?.documentCount);
  const state = useLibraryState(folderTree);
  useTrashPurge();

  const searchField = hasDocuments && (
    <SearchField
      value={state.searchText}
      placeholder={t('search.libraryPlaceholder')}
      onChangeText={state.setSearchText}
      style={isWide ? styles.inlineSearchField : [styles.searchField, { marginHorizontal: gutter }]}
    />
  );

  function renderContent(): ReactNode {
    if (query.isError) return <LoadFailure onRetry={query.refetch} />;
    if (hasDocuments && createSearchKey(state.searchText) !== '')
      return <LibrarySearchResults searchText={state.searchText} />;
    return <DocumentGrid key={state.folder?.id ?? state.scope.kind} state={state} overview={overview} />;
  }

  return (
    <TabScreenFrame
      title={t('common.tabs.library')}
      sidebar={hasSidebar && <LibrarySidebar state={state} overview={overview} />}
      actions={
        <>
          {isWide && searchField}
          <LibraryActions state={state} hasDocuments={hasDocuments} />
        </>
      }
    >
      {!isWide && searchField}
      <BackupNotices gutter={gutter} />
      <View aria-label={t('common.tabs.library')} aria-busy={query.isFetching} style={styles.content}>
        {renderContent()}
      </View>
      <LibraryDialogs state={state} folderTree={folderTree} />
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inlineSearchField: { width: 250 },
  searchField: { marginBottom: spacing.md },
});
