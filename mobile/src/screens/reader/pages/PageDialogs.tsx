import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MenuSheet } from '../../../components/MenuSheet';
import { TemplatePicker } from '../../../components/TemplatePicker';
import { getFollowingTemplate } from '../../../domain/pageEdits';
import type { PaneController } from '../pane/paneController';
import type { PageDialog } from '../readerDialog';
import { MergeFlow } from './MergeFlow';
import { PageNumberSheet } from './PageNumberSheet';
import { usePageActions } from './usePageActions';
import { usePageMenuItems } from './usePageMenuItems';

interface PageDialogsProps {
  pane: PaneController;
  dialog: PageDialog;
  onClose(): void;
}

/** The menu of one page, and the sheets that it leads to. */
export function PageDialogs({ pane, dialog: { kind, page }, onClose }: PageDialogsProps): ReactNode {
  const { t } = useTranslation();
  const { addPage, movePage } = usePageActions(pane);
  const buildMenuItems = usePageMenuItems(pane);
  const pageCount = useStore(pane.documentStore, (state) => state.pages.length);
  const pageNumber = page.index + 1;

  switch (kind) {
    case 'pageMenu': {
      const items = Object.values(buildMenuItems(page));
      return <MenuSheet title={t('reader.pages.page', { pageNumber })} items={items} onClose={onClose} />;
    }
    case 'addPage':
      return (
        <TemplatePicker
          title={t('reader.pages.add')}
          confirmLabel={t('reader.pages.add')}
          initialOptions={getFollowingTemplate(page)}
          onConfirm={(template) => {
            onClose();
            addPage(page.index + 1, template);
          }}
          onClose={onClose}
        />
      );
    case 'movePage':
      return (
        <PageNumberSheet
          title={t('reader.pages.moveTitle', { pageNumber })}
          label={t('reader.pages.newPosition')}
          confirmLabel={t('reader.pages.confirmMove')}
          pageCount={pageCount}
          onSubmit={(index) => movePage(page, index)}
          onClose={onClose}
        />
      );
    case 'merge':
      return <MergeFlow pane={pane} page={page} onClose={onClose} />;
  }
}
