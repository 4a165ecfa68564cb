import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getItemAt } from '../../../domain/collections';
import type { PaneController } from '../pane/paneController';
import { PageNumberSheet } from './PageNumberSheet';

export function GoToPageSheet({ pane, onClose }: { pane: PaneController; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const pages = useStore(pane.documentStore, (state) => state.pages);
  return (
    <PageNumberSheet
      title={t('reader.goTo.title')}
      label={t('reader.goTo.pageNumber')}
      confirmLabel={t('reader.goTo.confirm')}
      pageCount={pages.length}
      onSubmit={(pageIndex) => pane.scrollToPage(getItemAt(pages, pageIndex).id)}
      onClose={onClose}
    />
  );
}
