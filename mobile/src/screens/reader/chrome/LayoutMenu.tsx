import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { AppIconName } from '../../../components/AppIcon';
import { MenuSheet } from '../../../components/MenuSheet';
import { PAGE_LAYOUTS, type PageLayout } from '../../../domain/settings';
import { resolvePageLayout } from '../../../domain/viewport/pageArrangement';
import { useReaderState, useReaderStore } from '../ReaderContext';
import { getActivePane } from '../readerStore';

const LAYOUT_ICONS: Record<PageLayout, AppIconName> = {
  1: 'file-outline',
  2: 'book-open-outline',
  4: 'view-grid-outline',
};

export function LayoutMenu(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { updatePane, closeDialog } = useReaderStore();
  const activePane = useReaderState(getActivePane);
  const items = PAGE_LAYOUTS.map((layout) => ({
    label: t('common.pageCount', { count: layout }),
    description: resolvePageLayout(layout, width) === layout ? undefined : t('settings.fourPageLayoutHint'),
    icon: LAYOUT_ICONS[layout],
    isSelected: layout === activePane.layout,
    onPress: () => updatePane(activePane.id, { layout }),
  }));
  return <MenuSheet title={t('reader.layout')} items={items} onClose={closeDialog} />;
}
