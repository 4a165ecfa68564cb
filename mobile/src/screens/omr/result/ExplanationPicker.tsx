import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInSheet } from '../../../components/account/SignInSheet';
import { DocumentPickerSheet } from '../../../components/DocumentPickerSheet';
import type { MenuItem } from '../../../components/MenuSheet';
import { useDownloadProgress, useDownloadStore } from '../../../contexts/DownloadsContext';
import type { PastPaper } from '../../../domain/entities/pastPaper';
import { getPaperFileId } from '../../../domain/papers/paperFile';
import { useAccount } from '../../../hooks/useAccount';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePaperDownload } from '../../../hooks/usePaperDownload';
import { formatFileSize } from '../../../i18n/formatters';
import { ProgressSheet } from '../ProgressSheet';
import { useExplanations } from './useExplanations';

function DownloadSheet({ pastPaper, onClose }: { pastPaper: PastPaper; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const downloadStore = useDownloadStore();
  const showErrorToast = useErrorToast();
  const fileId = getPaperFileId({ paperId: pastPaper.id, fileKind: 'explanations' });
  const receivedBytes = useDownloadProgress(fileId)?.receivedBytes ?? 0;

  function cancelDownload(): void {
    downloadStore.getState().cancelDownload(fileId).catch(showErrorToast);
    onClose();
  }

  return (
    <ProgressSheet
      title={t('omrResult.explanations')}
      message={t('omrResult.downloadingExplanations')}
      fraction={receivedBytes / (pastPaper.explanationSizeBytes ?? Infinity)}
      onCancel={cancelDownload}
    />
  );
}

/** Offers the catalogue's explanations, where there are any, and the library's documents. */
export function ExplanationPicker({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const downloadPaper = usePaperDownload();
  const { pastPaper, openDocument } = useExplanations();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const download = useMutation({ mutationFn: (paper: PastPaper) => downloadPaper(paper, 'explanations') });

  function finishChoice(documentId: string | null): void {
    onClose();
    if (documentId !== null) openDocument(documentId);
  }

  function createDownloadAction(paper: PastPaper): MenuItem {
    return {
      icon: 'tray-arrow-down',
      label: t(account ? 'omrResult.downloadExplanations' : 'omrResult.signInForExplanations'),
      description: isOnline ? formatFileSize(paper.explanationSizeBytes ?? 0) : t('omrResult.offline'),
      disabled: !isOnline,
      onPress: () => (account ? download.mutate(paper, { onSuccess: finishChoice }) : setIsSigningIn(true)),
    };
  }

  if (isSigningIn) return <SignInSheet onClose={() => setIsSigningIn(false)} />;
  if (download.isPending) return <DownloadSheet pastPaper={download.variables} onClose={onClose} />;
  return (
    <DocumentPickerSheet
      title={t('omrResult.chooseExplanations')}
      extraActions={pastPaper ? [createDownloadAction(pastPaper)] : []}
      onSelect={({ id }) => finishChoice(id)}
      onClose={onClose}
    />
  );
}
