import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { FolderNode } from '../../domain/library/folderTree';
import { spacing } from '../../theme/tokens';
import { getFolderIcon } from './folderIcon';
import type { LibraryState } from './useLibraryState';

interface FolderRowsProps {
  state: LibraryState;
  folderTree: readonly FolderNode[];
  hasRecentRow: boolean;
}

/** Lists the subfolders of the open folder, or the folders at the root. */
export function FolderRows({ state, folderTree, hasRecentRow }: FolderRowsProps): ReactNode {
  const { t } = useTranslation();
  const folders = folderTree.filter((folder) => folder.parentId === (state.folder?.id ?? null));
  if (folders.length === 0 && !hasRecentRow) return null;
  return (
    <View style={styles.group}>
      <RowGroup>
        {hasRecentRow && (
          <ListRow icon="history" label={t('library.recent')} onPress={() => state.openScope({ kind: 'recent' })} />
        )}
        {folders.map((folder) => {
          const openMenu = (): void => state.setDialog({ kind: 'folderMenu', folder });
          return (
            <View key={folder.id} style={styles.row}>
              <View style={styles.folder}>
                <ListRow
                  aria-label={`${folder.name}, ${t('library.documentCount', { count: folder.documentCount })}`}
                  icon={getFolderIcon(folder)}
                  label={folder.name}
                  value={String(folder.documentCount)}
                  accessory={null}
                  onPress={() => state.openScope({ kind: 'folder', folderId: folder.id })}
                  onLongPress={openMenu}
                />
              </View>
              <IconButton
                icon="dots-vertical"
                label={t('library.itemOptions', { name: folder.name })}
                onPress={openMenu}
              />
            </View>
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  folder: { flex: 1 },
});
