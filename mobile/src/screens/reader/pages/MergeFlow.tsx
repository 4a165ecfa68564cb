import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import { showToast } from '../../../components/ToastHost';
import { useDocumentRegistry } from '../../../contexts/DocumentRegistryProvider';
import { useServices } from '../../../contexts/ServicesContext';
import { getItemAt } from '../../../domain/collections';
import type { DocumentEdit } from '../../../domain/documentEdit';
import type { Document } from '../../../domain/entities/document';
import type { Page } from '../../../domain/entities/page';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { type MergeRequest, prepareMerge } from '../../../services/merge/prepareMerge';
import type { PaneController } from '../pane/paneController';
import { MergeOptionsSheet } from './MergeOptionsSheet';

interface MergeFlowProps {
  pane: PaneController;
  /** The page after which the pages are inserted, unless the user chooses otherwise. */
  page: Page;
  onClose(): void;
}

/** Asks for a source document, then for its pages and their position, and inserts them as one undo entry. */
export function MergeFlow({ pane, page, onClose }: MergeFlowProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const registry = useDocumentRegistry();
  const targetPageCount = useStore(pane.documentStore, (state) => state.pages.length);
  const [source, setSource] = useState<Document | null>(null);

  const preparation = useMutation({
    async mutationFn(request: MergeRequest) {
      // A merge copies the stored rows, so it would leave out unsaved ink.
      const saveError = await registry.flushAllEdits();
      if (saveError) throw saveError;
      return prepareMerge(services, request);
    },
    onError: useErrorToast(),
  });

  function applyMerge(edit: DocumentEdit): void {
    const insertedPages = edit.after.pages ?? [];
    pane.documentStore.applyEdit(edit);
    pane.scrollToPage(getItemAt(insertedPages, 0).id);
    onClose();
    showToast({ tone: 'success', message: t('reader.merge.success', { count: insertedPages.length }) });
  }

  if (!source) {
    return (
      <DocumentPickerSheet
        title={t('reader.merge.action')}
        filter={({ id }) => id !== page.documentId}
        onSelect={setSource}
        onClose={onClose}
      />
    );
  }
  const documentIds = { sourceDocumentId: source.id, targetDocumentId: page.documentId };
  return (
    <MergeOptionsSheet
      source={source}
      targetPageCount={targetPageCount}
      currentPageIndex={page.index}
      isBusy={preparation.isPending}
      // A callback of `mutate` does not run after unmounting, so closing the sheet cancels the merge.
      onConfirm={(options) => preparation.mutate({ ...documentIds, ...options }, { onSuccess: applyMerge })}
      onClose={onClose}
    />
  );
}
