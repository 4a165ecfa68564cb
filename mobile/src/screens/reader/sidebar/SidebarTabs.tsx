import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { spacing } from '../../../theme/tokens';
import { useReaderState, useReaderStore } from '../ReaderContext';
import { BookmarksTab } from './BookmarksTab';
import { OutlineTab } from './OutlineTab';
import { PagesTab } from './PagesTab';
import { SIDEBAR_TABS, type SidebarTab, type SidebarTabProps } from './sidebarTab';

const TAB_COMPONENTS: Record<SidebarTab, ComponentType<SidebarTabProps>> = {
  pages: PagesTab,
  outline: OutlineTab,
  bookmarks: BookmarksTab,
};

export function SidebarTabs({ pane, onSelectPage }: SidebarTabProps): ReactNode {
  const { t } = useTranslation();
  const readerStore = useReaderStore();
  const selectedTab = useReaderState((state) => state.sidebarTab);
  const isReady = useStore(pane.documentStore, (state) => state.status === 'ready');
  const SelectedTab = TAB_COMPONENTS[selectedTab];
  return (
    <>
      <View role="radiogroup" aria-label={t('reader.sidebar.action')} style={styles.tabs}>
        {SIDEBAR_TABS.map((tab) => (
          <ChoiceChip
            key={tab}
            label={t(`reader.sidebar.tabs.${tab}`)}
            icon={tab === 'bookmarks' ? 'bookmark-outline' : undefined}
            isSelected={tab === selectedTab}
            onPress={() => readerStore.setState({ sidebarTab: tab })}
          />
        ))}
      </View>
      {isReady && <SelectedTab key={pane.documentStore.documentId} pane={pane} onSelectPage={onSelectPage} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, paddingLeft: spacing.lg },
});
