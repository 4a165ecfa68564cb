import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { FolderNode } from '../../domain/library/folderTree';
import type { LibraryScope } from '../../domain/library/libraryItems';
import type { LibraryDialog } from './libraryDialog';

export const ROOT_SCOPE: LibraryScope = { kind: 'all' };

export interface LibraryState {
  scope: LibraryScope;
  /** The folder that `scope` names. */
  folder: FolderNode | undefined;
  searchText: string;
  /** The ids of the selected documents; null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  dialog: LibraryDialog | null;
  openScope(scope: LibraryScope): void;
  setSearchText(text: string): void;
  setSelectedIds(ids: ReadonlySet<string> | null): void;
  toggleSelection(documentId: string): void;
  setDialog(dialog: LibraryDialog | null): void;
}

/** Holds what the Library shows. Android's back button leaves the selection, then the search, then the folder. */
export function useLibraryState(folderTree: readonly FolderNode[]): LibraryState {
  const [requestedScope, setScope] = useState(ROOT_SCOPE);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const [dialog, setDialog] = useState<LibraryDialog | null>(null);
  const folder = folderTree.find(({ id }) => requestedScope.kind === 'folder' && id === requestedScope.folderId);
  // The open folder can be deleted, here or on another device.
  const scope = requestedScope.kind === 'folder' && !folder ? ROOT_SCOPE : requestedScope;
  const parentId = folder?.parentId;

  function openScope(nextScope: LibraryScope): void {
    setScope(nextScope);
    setSearchText('');
    setSelectedIds(null);
  }

  const toggleSelection = useCallback((documentId: string) => {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(documentId)) nextIds.add(documentId);
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      const isAtRoot = !selectedIds && searchText === '' && scope.kind === 'all';
      if (Platform.OS !== 'android' || isAtRoot) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (selectedIds) setSelectedIds(null);
        else if (searchText !== '') setSearchText('');
        else setScope(parentId ? { kind: 'folder', folderId: parentId } : ROOT_SCOPE);
        return true;
      });
      return () => subscription.remove();
    }, [parentId, scope.kind, searchText, selectedIds]),
  );

  return {
    scope,
    folder,
    searchText,
    selectedIds,
    dialog,
    openScope,
    setSearchText,
    setSelectedIds,
    toggleSelection,
    setDialog,
  };
}
