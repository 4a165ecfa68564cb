import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Sheet } from '../../components/Sheet';
import { type FolderNode, isInSubtree } from '../../domain/library/folderTree';
import type { ItemIds } from '../../domain/library/libraryItems';
import { spacing } from '../../theme/tokens';
import { getFolderIcon } from './folderIcon';

const MAX_INDENT_DEPTH = 6;

interface MoveSheetProps {
  items: ItemIds;
  /** The folder that holds the items, when they share one. */
  originId?: string | null;
  folderTree: readonly FolderNode[];
  /** A null `destination` is the root of the library. */
  onSelect(destination: FolderNode | null): void;
  onClose(): void;
}

export function MoveSheet({ items, originId, folderTree, onSelect, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const destinations = [null, ...folderTree.filter((folder) => !isInSubtree(folder, items.folderIds))];
  return (
    <Sheet title={t('library.move.title')} onClose={onClose}>
      <View style={styles.rows}>
        {destinations.map((folder) => {
          const isOrigin = (folder?.id ?? null) === originId;
          const depth = folder ? Math.min(folder.ancestorIds.length + 1, MAX_INDENT_DEPTH) : 0;
          return (
            <View key={folder?.id ?? 'root'} style={{ marginLeft: depth * spacing.lg }}>
              <ListRow
                icon={folder ? getFolderIcon(folder) : 'bookshelf'}
                label={folder?.name ?? t('library.move.root')}
                value={isOrigin ? t('library.move.current') : undefined}
                accessory={null}
                onPress={isOrigin ? undefined : () => onSelect(folder)}
              />
            </View>
          );
        })}
      </View>
      {folderTree.length === 0 && <NoticeBanner message={t('library.move.noFolders')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
