import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import type { MenuItem } from '../../../components/MenuSheet';
import type { Document } from '../../../domain/entities/document';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useCreateErrorNote } from '../clips/useCreateErrorNote';
import { useReaderState, useReaderStore } from '../ReaderContext';

/** Chooses what the pane `paneId` displays. A null `paneId` splits the view. */
export function PaneContentPicker({ paneId }: { paneId: number | null }): ReactNode {
  const { t } = useTranslation();
  const readerStore = useReaderStore();
  const adjacentPane = useReaderState((state) => state.panes.find((pane) => pane.id !== paneId));
  const createErrorNote = useCreateErrorNote(adjacentPane?.controller ?? null);

  function showDocument({ id }: Document): void {
    readerStore.closeDialog();
    if (paneId === null) readerStore.openInOtherPane({ kind: 'document', documentId: id });
    else readerStore.replaceContent(paneId, { kind: 'document', documentId: id });
  }

  /** A lecture belongs to the active document, and opens beside it. */
  function listLectures(): void {
    if (adjacentPane?.content.kind === 'document') readerStore.activatePane(adjacentPane.id);
    readerStore.openDialog({ kind: 'lectures' });
  }

  const creation = useMutation({ mutationFn: createErrorNote, onSuccess: showDocument, onError: useErrorToast() });
  const extraActions: MenuItem[] = [
    {
      label: t('clips.newErrorNote'),
      icon: 'notebook-plus-outline',
      disabled: creation.isPending,
      onPress: () => creation.mutate(),
    },
    {
      label: t('lectures.title'),
      description: t('lectures.hint'),
      icon: 'play-box-outline',
      onPress: listLectures,
    },
  ];
  return (
    <DocumentPickerSheet
      title={t(paneId === null ? 'reader.split.pickerTitle' : 'reader.split.replaceTitle')}
      extraActions={extraActions}
      onSelect={showDocument}
      onClose={readerStore.closeDialog}
    />
  );
}
