import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../../components/NameSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { MAX_TITLE_LENGTH } from '../../../domain/library/itemNames';
import { renameDocument } from '../../../services/library/renameItems';
import type { DocumentStore } from '../../../stores/documentStore';
import { useDocumentTitle } from '../useDocumentTitle';

export function RenameSheet({ documentStore, onClose }: { documentStore: DocumentStore; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <NameSheet
      title={t('library.rename')}
      label={t('library.title')}
      confirmLabel={t('common.save')}
      initialName={useDocumentTitle(documentStore)}
      maxLength={MAX_TITLE_LENGTH}
      onSubmit={(title) => renameDocument(services, documentStore.documentId, title)}
      onClose={onClose}
    />
  );
}
