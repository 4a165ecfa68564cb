import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppIcon, type AppIconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { GalpiLogo } from '../../components/GalpiLogo';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { FolderNode } from '../../domain/library/folderTree';
import type { LibraryOverview } from '../../services/library/loadLibraryOverview';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../theme/tokens';
import { getFolderIcon } from './folderIcon';
import { SIDEBAR_WIDTH_DP } from './useLibraryLayout';
import { type LibraryState, ROOT_SCOPE } from './useLibraryState';

const MAX_INDENT_DEPTH = 4;

interface SidebarRowProps {
  icon: AppIconName;
  label: string;
  documentCount?: number;
  depth?: number;
  isSelected: boolean;
  /** A separate control before the count, which stays aligned with the other rows' counts. */
  accessory?: ReactNode;
  onPress(): void;
  onLongPress?(): void;
}

function SidebarRow({
  icon,
  label,
  documentCount = 0,
  depth = 0,
  isSelected,
  accessory,
  ...handlers
}: SidebarRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isSelected ? 'label' : 'secondaryLabel';
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        {...handlers}
        aria-label={documentCount > 0 ? `${label}, ${t('library.documentCount', { count: documentCount })}` : label}
        aria-selected={isSelected}
        style={[styles.rowButton, { paddingLeft: spacing.md + Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg }]}
      >
        <AppIcon name={icon} size={20} color={color} />
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {accessory ? <View style={styles.accessorySpace} /> : null}
        {documentCount > 0 && (
          <AppText variant="caption" color="tertiaryLabel">
            {documentCount}
          </AppText>
        )}
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

interface LibrarySidebarProps {
  state: LibraryState;
  overview: LibraryOverview | undefined;
}

export function LibrarySidebar({ state, overview }: LibrarySidebarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [collapsedIds, setCollapsedIds] = useState<readonly string[]>([]);
  const visibleFolders = overview?.folderTree.filter(
    (folder) => !folder.ancestorIds.some((id) => collapsedIds.includes(id)),
  );

  function renderCollapseButton({ id, name }: FolderNode): ReactNode {
    const isCollapsed = collapsedIds.includes(id);
    return (
      <IconButton
        icon={isCollapsed ? 'chevron-right' : 'chevron-down'}
        label={t(isCollapsed ? 'library.expandFolder' : 'library.collapseFolder', { name })}
        onPress={() =>
          setCollapsedIds(isCollapsed ? collapsedIds.filter((otherId) => otherId !== id) : [...collapsedIds, id])
        }
      />
    );
  }

  return (
    <View role="navigation" aria-label={t('library.folders')} style={styles.sidebar}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <GalpiLogo size={30} />
          <AppText variant="title">{t('common.appName')}</AppText>
        </View>
        <SidebarRow
          icon="view-grid-outline"
          label={t('library.allDocuments')}
          documentCount={overview?.documentCount}
          isSelected={state.scope.kind === 'all'}
          onPress={() => state.openScope(ROOT_SCOPE)}
        />
        <SidebarRow
          icon="history"
          label={t('library.recent')}
          isSelected={state.scope.kind === 'recent'}
          onPress={() => state.openScope({ kind: 'recent' })}
        />
        <View style={styles.sectionHeader}>
          <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.label}>
            {t('library.folders')}
          </AppText>
          <IconButton
            icon="folder-plus-outline"
            label={t('library.newFolder')}
            onPress={() => state.setDialog({ kind: 'newFolder', folderId: null })}
          />
        </View>
        {visibleFolders?.length === 0 && (
          <AppText variant="caption" color="tertiaryLabel" style={styles.hint}>
            {t('library.foldersHint')}
          </AppText>
        )}
        {visibleFolders?.map((folder) => (
          <SidebarRow
            key={folder.id}
            icon={getFolderIcon(folder)}
            label={folder.name}
            documentCount={folder.documentCount}
            depth={folder.ancestorIds.length}
            isSelected={folder.id === state.folder?.id}
            accessory={folder.subfolderCount > 0 && renderCollapseButton(folder)}
            onPress={() => state.openScope({ kind: 'folder', folderId: folder.id })}
            onLongPress={() => state.setDialog({ kind: 'folderMenu', folder })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  sidebar: { width: SIDEBAR_WIDTH_DP, borderRightWidth: 1, borderColor: colors.divider },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  brand: {
    height: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
  },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm, paddingLeft: spacing.md },
  hint: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', borderRadius: radius.md },
  selectedRow: { backgroundColor: isDark ? colors.cardMuted : colors.card, boxShadow: shadows.soft },
  rowButton: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  accessory: { position: 'absolute', right: spacing.xxl },
  accessorySpace: { width: spacing.xl },
  label: { flex: 1 },
}));
