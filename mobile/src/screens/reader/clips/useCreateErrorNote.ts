import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import type { Document } from '../../../domain/entities/document';
import { createErrorNote } from '../../../services/documents/createDocument';
import type { PaneController } from '../pane/paneController';

/** Returns a function that creates an error note named after, and filed with, the document in `sourcePane`. */
export function useCreateErrorNote(sourcePane: PaneController | null): () => Promise<Document> {
  const { t } = useTranslation();
  const services = useServices();
  return () => {
    const source = sourcePane?.documentStore.getState().document;
    const title = source ? t('clips.errorNoteTitle', { title: source.title }) : t('library.untitledNote');
    return createErrorNote(services, { title, folderId: source?.folderId ?? null });
  };
}
