import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import { showToast } from '../../../components/ToastHost';
import type { Document } from '../../../domain/entities/document';
import type { Link } from '../../../domain/entities/link';
import type { Page } from '../../../domain/entities/page';
import type { LinkArea } from '../../../domain/tools/linkTool';
import type { PaneController } from '../pane/paneController';
import { TargetPageSheet } from './TargetPageSheet';

interface LinkTargetFlowProps {
  pane: PaneController;
  area: LinkArea;
  /** The link whose target is being changed. */
  replacedLink?: Link;
  onClose(): void;
}

/** Asks for a document, then for one of its pages, and saves the link as one undo entry. */
export function LinkTargetFlow({ pane, area, replacedLink, onClose }: LinkTargetFlowProps): ReactNode {
  const { t } = useTranslation();
  const [targetDocument, setTargetDocument] = useState<Document | null>(null);

  function saveLink({ title }: Document, page: Page): void {
    const link = { ...area, targetDocId: page.documentId, targetPageId: page.id };
    pane.documentStore.applyEdit({ before: { links: replacedLink ? [replacedLink] : [] }, after: { links: [link] } });
    onClose();
    showToast({ tone: 'success', message: t('links.saved', { title, pageNumber: page.index + 1 }) });
  }

  if (!targetDocument) {
    return <DocumentPickerSheet title={t('links.chooseDocument')} onSelect={setTargetDocument} onClose={onClose} />;
  }
  return (
    <TargetPageSheet
      targetDocument={targetDocument}
      initialPageId={
        replacedLink?.targetDocId === targetDocument.id
          ? replacedLink.targetPageId
          : targetDocument.readingPosition?.pageId
      }
      onSelect={(page) => saveLink(targetDocument, page)}
      onBack={() => setTargetDocument(null)}
      onClose={onClose}
    />
  );
}
