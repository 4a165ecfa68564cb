import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { useServices } from '../../contexts/ServicesContext';
import { listDocumentSummaries } from '../../db/repositories/libraryRepository';
import { useErrorToast } from '../../hooks/useErrorToast';
import { createThemedStyles } from '../../theme/appTheme';
import { spacing } from '../../theme/tokens';
import { useItemActions } from './useItemActions';
import { useLibraryLayout } from './useLibraryLayout';
import type { LibraryState } from './useLibraryState';

/** The padding that lets a list scroll clear of the bar. */
export const SELECTION_BAR_CLEARANCE_DP = 88;

interface SelectionBarProps {
  state: LibraryState;
  documentIds: readonly string[];
}

/** The actions for the selected documents, floating over the bottom of the grid. */
export function SelectionBar({ state, documentIds }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { database } = useServices();
  const { deleteItems } = useItemActions();
  const Button = useLibraryLayout().isWide ? ActionButton : IconButton;
  const items = { folderIds: [], documentIds };
  const { mutate: selectAll } = useMutation({
    mutationFn: () => listDocumentSummaries(database, state.scope),
    onSuccess: (documents) => state.setSelectedIds(new Set(documents.map((document) => document.id))),
    onError: useErrorToast(),
  });

  function deleteSelection(): void {
    state.setSelectedIds(null);
    deleteItems(items);
  }

  return (
    <View style={styles.overlay}>
      <Panel role="toolbar" style={styles.bar}>
        <IconButton icon="close" label={t('library.selection.finish')} onPress={() => state.setSelectedIds(null)} />
        <AppText aria-live="polite" variant="bodyStrong" style={styles.count}>
          {t('library.selection.count', { count: documentIds.length })}
        </AppText>
        <Button variant="plain" icon="check-all" label={t('library.selection.selectAll')} onPress={() => selectAll()} />
        <Button
          variant="plain"
          icon="folder-move-outline"
          label={t('library.move.action')}
          disabled={documentIds.length === 0}
          onPress={() => state.setDialog({ kind: 'move', items })}
        />
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          disabled={documentIds.length === 0}
          onPress={deleteSelection}
        />
      </Panel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 620,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderColor: colors.outline,
    boxShadow: shadows.floating,
  },
  count: { flex: 1 },
}));
