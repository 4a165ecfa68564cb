import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { LIBRARY_SORT_ORDERS } from '../../domain/settings';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../theme/tokens';
import { useLibraryLayout } from './useLibraryLayout';
import type { LibraryState } from './useLibraryState';

interface ScopeHeaderProps {
  state: LibraryState;
  hasDocuments: boolean;
}

/** The name of the open scope, with its selection, sort and folder controls. */
export function ScopeHeader({ state, hasDocuments }: ScopeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const sortOrder = useSetting((settings) => settings.librarySortOrder);
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  const Button = useLibraryLayout().isWide ? ActionButton : IconButton;
  const { scope, folder } = state;
  const sortItems = LIBRARY_SORT_ORDERS.map((librarySortOrder) => ({
    label: t(`library.sort.${librarySortOrder}`),
    isSelected: librarySortOrder === sortOrder,
    onPress: () => settingsStore.setState({ librarySortOrder }),
  }));

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {folder?.name ?? t(scope.kind === 'recent' ? 'library.recent' : 'library.allDocuments')}
      </AppText>
      {hasDocuments && !state.selectedIds && (
        <Button
          variant="plain"
          icon="check-circle-outline"
          label={t('library.selection.start')}
          onPress={() => state.setSelectedIds(new Set())}
        />
      )}
      {hasDocuments && scope.kind !== 'recent' && (
        <Button
          variant="plain"
          icon="sort"
          label={t(`library.sort.${sortOrder}`)}
          aria-label={t('library.sort.button', { order: t(`library.sort.${sortOrder}`) })}
          onPress={() => setIsSortMenuOpen(true)}
        />
      )}
      {folder && (
        <IconButton
          icon="dots-horizontal"
          label={t('library.itemOptions', { name: folder.name })}
          onPress={() => state.setDialog({ kind: 'folderMenu', folder })}
        />
      )}
      {isSortMenuOpen && (
        <MenuSheet title={t('library.sort.title')} items={sortItems} onClose={() => setIsSortMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
  title: { flex: 1 },
});
