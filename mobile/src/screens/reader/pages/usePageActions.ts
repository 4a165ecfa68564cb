import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { invertEdit } from '../../../domain/documentEdit';
import { MAX_PAGE_COUNT } from '../../../domain/entities/document';
import { createTemplatePage, type Page, type TemplateOptions } from '../../../domain/entities/page';
import { createPageMove } from '../../../domain/pageEdits';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { preparePageDeletion } from '../../../services/documents/preparePageDeletion';
import type { ContentChange } from '../../../stores/documentState';
import type { PaneController } from '../pane/paneController';

/** Each action is one undo entry. */
interface PageActions {
  /** Adds a template page at `index`, and scrolls to it. */
  addPage(index: number, template: TemplateOptions): void;
  movePage(page: Page, index: number): void;
  deletePage(page: Page): void;
}

export function usePageActions({ documentStore, scrollToPage }: PaneController): PageActions {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();

  /** Applies an edit that adds one page, and returns false when it would exceed `MAX_PAGE_COUNT`. */
  function applyInsertion(insertion: ContentChange): boolean {
    const pageCount = documentStore.getState().pages.length + 1;
    const isWithinLimit = pageCount <= MAX_PAGE_COUNT;
    if (isWithinLimit) documentStore.applyEdit(insertion);
    else showToast({ tone: 'warning', message: t('reader.merge.pageLimit', { limit: MAX_PAGE_COUNT, pageCount }) });
    return isWithinLimit;
  }

  function hasPage({ id }: Page): boolean {
    return documentStore.getState().pages.some((page) => page.id === id);
  }

  function addPage(index: number, template: TemplateOptions): void {
    const page = createTemplatePage({ id: services.createId(), documentId: documentStore.documentId, index }, template);
    if (applyInsertion({ before: {}, after: { pages: [page] } })) scrollToPage(page.id);
  }

  async function deletePage(page: Page): Promise<void> {
    if (!(await documentStore.flushEdits())) throw documentStore.getState().saveError;
    const deletion = await preparePageDeletion(services, page);
    // Another deletion may have been applied while this one was being prepared.
    if (!hasPage(page) || documentStore.getState().pages.length === 1) return;
    documentStore.applyEdit(deletion);

    // Not `undoEdit`, which would remove a stroke drawn while the toast is visible.
    function restorePage(): void {
      if (!hasPage(page)) applyInsertion(invertEdit(deletion));
    }
    showToast({
      message: t('reader.pages.deleted', { pageNumber: page.index + 1 }),
      action: { label: t('common.undo'), onPress: restorePage },
    });
  }

  return {
    addPage,
    movePage(page, index) {
      if (index !== page.index) documentStore.applyEdit(createPageMove(page, index));
    },
    deletePage: (page) => void deletePage(page).catch(showError),
  };
}
