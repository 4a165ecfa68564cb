import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { FolderNode } from '../../domain/library/folderTree';
import type { LibraryScope } from '../../domain/library/libraryItems';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../theme/tokens';
import { type LibraryState, ROOT_SCOPE } from './useLibraryState';

interface BreadcrumbProps {
  state: LibraryState;
  folderTree: readonly FolderNode[];
}

/** Links to the root and to each folder that encloses the open one. */
export function Breadcrumb({ state, folderTree }: BreadcrumbProps): ReactNode {
  const { t } = useTranslation();
  const ancestors = folderTree.filter(({ id }) => state.folder?.ancestorIds.includes(id));
  const links: { label: string; scope: LibraryScope }[] = [
    { label: t('library.allDocuments'), scope: ROOT_SCOPE },
    ...ancestors.map(({ id, name }) => ({ label: name, scope: { kind: 'folder', folderId: id } as const })),
  ];
  return (
    <View role="navigation" aria-label={t('library.breadcrumb')} style={styles.links}>
      {links.map(({ label, scope }, index) => (
        <Touchable key={index} onPress={() => state.openScope(scope)} style={styles.link}>
          <AppText variant="captionStrong" color="link" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppIcon name="chevron-right" size={16} color="tertiaryLabel" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  link: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
