import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../contexts/ServicesContext';
import type { Folder } from '../../domain/entities/folder';
import type { ItemIds } from '../../domain/library/libraryItems';
import { useErrorToast } from '../../hooks/useErrorToast';
import { moveItems } from '../../services/library/moveItems';
import { moveToTrash, restoreFromTrash } from '../../services/library/trash';

interface ItemActions {
  /** A null `destination` is the root of the library. */
  moveToFolder(items: ItemIds, destination: Folder | null): void;
  deleteItems(items: ItemIds): void;
}

/** Each action confirms itself with a toast that offers to undo it. */
export function useItemActions(): ItemActions {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();

  function offerUndo(message: string, undoAction: () => Promise<unknown>): void {
    showToast({
      tone: 'success',
      message,
      action: { label: t('common.undo'), onPress: () => undoAction().catch(showError) },
    });
  }

  return {
    moveToFolder(items, destination) {
      const message = t('library.move.success', { name: destination?.name ?? t('common.tabs.library') });
      moveItems(services, [{ ...items, destinationId: destination?.id ?? null }])
        .then((inverseMoves) => offerUndo(message, () => moveItems(services, inverseMoves)))
        .catch(showError);
    },
    deleteItems(items) {
      moveToTrash(services, items)
        .then((trashedItems) => offerUndo(t('library.delete.success'), () => restoreFromTrash(services, trashedItems)))
        .catch(showError);
    },
  };
}
