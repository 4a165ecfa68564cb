import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { StatusMessage } from '../../components/StatusMessage';
import { createPaperSearch, type PaperFilter } from '../../domain/papers/paperFilter';
import { buildPaperListItems, type PaperListItem } from '../../domain/papers/paperListItems';
import { spacing } from '../../theme/tokens';
import { PaperRow } from './PaperRow';
import type { Catalogue } from './useCatalogue';

interface PaperListProps {
  catalogue: Catalogue;
  filter: PaperFilter;
  gutter: number;
  onClearFilter(): void;
}

export function PaperList({
  catalogue: { papers, copiesByPaperId, refresh },
  filter,
  gutter,
  onClearFilter,
}: PaperListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<PaperListItem>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const searchPapers = useMemo(() => createPaperSearch(papers), [papers]);
  const items = useMemo(() => buildPaperListItems(searchPapers(filter)), [filter, searchPapers]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function refreshList(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  function renderItem({ item }: { item: PaperListItem }): ReactElement {
    if (item.type === 'year') {
      return (
        <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.year}>
          {t('papers.year', { year: item.year })}
        </AppText>
      );
    }
    const { paper, isFirstOfYear, isLastOfYear } = item;
    return (
      <PaperRow paper={paper} copy={copiesByPaperId?.get(paper.id)} isFirst={isFirstOfYear} isLast={isLastOfYear} />
    );
  }

  if (items.length === 0) {
    return (
      <StatusMessage icon="magnify" {...t('papers.empty.noMatches', { returnObjects: true })}>
        <ActionButton label={t('papers.clearFilters')} onPress={onClearFilter} />
      </StatusMessage>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: spacing.xxl }}
    />
  );
}

const styles = StyleSheet.create({
  year: { paddingTop: 20, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
});
