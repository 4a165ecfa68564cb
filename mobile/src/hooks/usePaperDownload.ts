import { useTranslation } from 'react-i18next';
import { useDownloadStore } from '../contexts/DownloadsContext';
import type { PastPaper } from '../domain/entities/pastPaper';
import type { PaperFileKind } from '../domain/papers/paperFile';

/**
 * Returns a function that resolves to the id of the document with a paper's questions or explanations, downloading it
 * when the library has no copy. It resolves to null after a cancellation, or a failure of which the user has been told.
 */
export function usePaperDownload(): (paper: PastPaper, fileKind: PaperFileKind) => Promise<string | null> {
  const { t } = useTranslation();
  const downloadStore = useDownloadStore();
  return ({ id, title }, fileKind) =>
    downloadStore.getState().startDownload({
      paperId: id,
      fileKind,
      title: fileKind === 'questions' ? title : t('papers.explanationsTitle', { title }),
      folderName: t('papers.folderName'),
    });
}
