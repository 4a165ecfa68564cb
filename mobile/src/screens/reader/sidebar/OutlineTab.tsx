import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { LoadFailure } from '../../../components/LoadFailure';
import { LoadingBlock } from '../../../components/LoadingBlock';
import { StatusMessage } from '../../../components/StatusMessage';
import { Touchable } from '../../../components/Touchable';
import { listOutlineEntries } from '../../../db/repositories/attachmentRepository';
import { arrangeOutline, findSectionIndex, type OutlineItem } from '../../../domain/outline';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';
import { useDocumentRecords } from '../useDocumentRecords';
import type { SidebarTabProps } from './sidebarTab';

/** Deeper entries are not indented further, which would leave no room for their titles. */
const MAX_INDENTED_DEPTH = 4;
/** The list opens with this many rows above the current section. */
const LEADING_ROW_COUNT = 3;

interface OutlineRowProps {
  item: OutlineItem;
  isCurrent: boolean;
  onPress(): void;
}

function OutlineRow({ item: { title, depth, pageIndex }, isCurrent, onPress }: OutlineRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const pageNumber = pageIndex + 1;
  return (
    <Touchable
      aria-label={t('reader.sidebar.outlineEntry', { title, pageNumber })}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <AppText
        variant={depth === 0 ? 'captionStrong' : 'caption'}
        numberOfLines={3}
        style={[styles.title, { marginLeft: Math.min(depth, MAX_INDENTED_DEPTH) * spacing.md }]}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="tertiaryLabel">
        {pageNumber}
      </AppText>
    </Touchable>
  );
}

export function OutlineTab({ pane, onSelectPage }: SidebarTabProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const pages = useStore(pane.documentStore, (state) => state.pages);
  const currentPageIndex = useStore(pane.store, (state) => state.currentPages.at(-1)?.index ?? 0);
  const query = useDocumentRecords(pane.documentStore.documentId, 'outlineEntries', listOutlineEntries);
  const items = useMemo(() => arrangeOutline(query.data ?? [], pages), [query.data, pages]);
  const sectionIndex = findSectionIndex(items, currentPageIndex);

  if (query.isPending) return <LoadingBlock style={styles.skeleton} />;
  if (query.isError) return <LoadFailure onRetry={query.refetch} />;
  if (items.length === 0) {
    return (
      <StatusMessage
        icon="format-list-bulleted"
        title={t('reader.sidebar.noOutlineTitle')}
        message={t('reader.sidebar.noOutlineMessage')}
      />
    );
  }
  return (
    <FlashList
      data={items}
      extraData={sectionIndex}
      keyExtractor={(item) => item.id}
      initialScrollIndex={Math.max(sectionIndex - LEADING_ROW_COUNT, 0)}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <OutlineRow item={item} isCurrent={index === sectionIndex} onPress={() => onSelectPage(item.targetPageId)} />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { padding: spacing.sm },
  skeleton: { height: MIN_TOUCH_TARGET_DP, margin: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.sm,
  },
  currentRow: { backgroundColor: colors.cardMuted },
  title: { flex: 1 },
}));
