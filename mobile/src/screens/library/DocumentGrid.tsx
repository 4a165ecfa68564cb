import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadFailure } from '../../components/LoadFailure';
import type { LibraryOverview } from '../../services/library/loadLibraryOverview';
import { Breadcrumb } from './Breadcrumb';
import { DocumentTile } from './DocumentTile';
import { EmptyScope } from './EmptyScope';
import { FolderRows } from './FolderRows';
import { GridSkeleton } from './GridSkeleton';
import { ScopeHeader } from './ScopeHeader';
import { SELECTION_BAR_CLEARANCE_DP, SelectionBar } from './SelectionBar';
import { ShortcutCards } from './ShortcutCards';
import { useLibraryLayout } from './useLibraryLayout';
import type { LibraryState } from './useLibraryState';
import { useScopeDocuments } from './useScopeDocuments';

interface DocumentGridProps {
  state: LibraryState;
  overview: LibraryOverview | undefined;
}

/** The documents of the open scope, below its cards, folders and heading. */
export function DocumentGrid({ state, overview }: DocumentGridProps): ReactNode {
  const { t } = useTranslation();
  const { scope, folder, selectedIds } = state;
  const { hasSidebar, gutter, columnCount } = useLibraryLayout();
  const { query, loadMore } = useScopeDocuments(scope);
  const documents = query.data;
  if (query.isError) return <LoadFailure onRetry={query.refetch} />;
  if (!documents || !overview) return <GridSkeleton />;

  const { folderTree, readingProgress } = overview;
  const isRoot = scope.kind === 'all';
  const hasDocuments = documents.length > 0;
  const hasFolderRows = isRoot ? !hasSidebar && folderTree.length > 0 : Boolean(folder?.subfolderCount);
  const header = (
    <>
      {isRoot && <ShortcutCards overview={overview} />}
      {isRoot && !hasSidebar && (
        <FolderRows state={state} folderTree={folderTree} hasRecentRow={readingProgress !== null} />
      )}
      {!isRoot && !hasSidebar && <Breadcrumb state={state} folderTree={folderTree} />}
      {(hasDocuments || !isRoot) && <ScopeHeader state={state} hasDocuments={hasDocuments} />}
      {folder && <FolderRows state={state} folderTree={folderTree} hasRecentRow={false} />}
    </>
  );

  if (!hasDocuments && !hasFolderRows) {
    return (
      <>
        <View style={{ paddingHorizontal: gutter }}>{header}</View>
        <EmptyScope state={state} />
      </>
    );
  }
  return (
    <>
      <FlashList
        // Android keeps "busy" as the description of a view that has no label.
        aria-label={t('library.documents')}
        aria-busy={query.isFetching}
        data={documents}
        numColumns={columnCount}
        keyExtractor={(document) => document.id}
        renderItem={({ item: document }) => (
          <DocumentTile
            document={document}
            isSelected={selectedIds?.has(document.id)}
            toggleSelection={state.toggleSelection}
            setDialog={state.setDialog}
          />
        )}
        ListHeaderComponent={<View style={{ paddingHorizontal: gutter / 2 }}>{header}</View>}
        ListEmptyComponent={isRoot ? <EmptyScope state={state} /> : null}
        // The list would otherwise scroll to follow a document that an edit or a new sort order moves.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        contentContainerStyle={{
          paddingHorizontal: gutter / 2,
          paddingBottom: selectedIds ? SELECTION_BAR_CLEARANCE_DP : 0,
        }}
      />
      {selectedIds && <SelectionBar state={state} documentIds={[...selectedIds]} />}
    </>
  );
}
