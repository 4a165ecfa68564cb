import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { LoadFailure } from '../../../components/LoadFailure';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { StatusMessage } from '../../../components/StatusMessage';
import { ROW_THUMBNAIL_SIZE, ThumbnailRow, ThumbnailRowSkeletons } from '../../../components/ThumbnailRow';
import { Touchable } from '../../../components/Touchable';
import { listOutlineEntries } from '../../../db/repositories/attachmentRepository';
import { arrangeOutline, findSectionIndex } from '../../../domain/outline';
import { spacing } from '../../../theme/tokens';
import { useBookmarks } from '../pages/useBookmarks';
import { usePageMenuItems } from '../pages/usePageMenuItems';
import { useDocumentRecords } from '../useDocumentRecords';
import { useDocumentTitle } from '../useDocumentTitle';
import type { SidebarTabProps } from './sidebarTab';

export function BookmarksTab({ pane, onSelectPage }: SidebarTabProps): ReactNode {
  const { t } = useTranslation();
  const { documentStore } = pane;
  const title = useDocumentTitle(documentStore);
  const pages = useStore(documentStore, (state) => state.pages);
  const currentPage = useStore(pane.store, (state) => state.currentPages[0]);
  const { query, bookmarkedPageIds } = useBookmarks(documentStore);
  const bookmarkedPages = useMemo(
    () => pages.filter(({ id }) => bookmarkedPageIds.has(id)),
    [pages, bookmarkedPageIds],
  );
  const { data: outlineEntries } = useDocumentRecords(documentStore.documentId, 'outlineEntries', listOutlineEntries);
  const outline = useMemo(() => arrangeOutline(outlineEntries ?? [], pages), [outlineEntries, pages]);
  const buildMenuItems = usePageMenuItems(pane);
  const toggleItem = currentPage && buildMenuItems(currentPage).bookmark;

  if (query.isPending) return <ThumbnailRowSkeletons />;
  if (query.isError) return <LoadFailure onRetry={query.refetch} />;
  return (
    <>
      {bookmarkedPages.length === 0 ? (
        <StatusMessage
          icon="bookmark-outline"
          title={t('reader.sidebar.noBookmarksTitle')}
          message={t('reader.sidebar.noBookmarksMessage')}
        />
      ) : (
        <FlashList
          data={bookmarkedPages}
          extraData={outline}
          keyExtractor={(page) => page.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: page }) => (
            <Touchable onPress={() => onSelectPage(page.id)}>
              <ThumbnailRow
                title={t('reader.pages.page', { pageNumber: page.index + 1 })}
                description={outline[findSectionIndex(outline, page.index)]?.title ?? title}
                thumbnail={<PageThumbnail page={page} {...ROW_THUMBNAIL_SIZE} />}
              />
            </Touchable>
          )}
        />
      )}
      {toggleItem && (
        <ActionButton
          icon={toggleItem.icon}
          label={toggleItem.label}
          onPress={toggleItem.onPress}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
