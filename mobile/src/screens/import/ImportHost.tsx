import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PdfPasswordSheet } from '../../components/PdfPasswordSheet';
import { showToast } from '../../components/ToastHost';
import { usePlatform } from '../../contexts/PlatformContext';
import { useServices } from '../../contexts/ServicesContext';
import { MAX_PASSWORD_ATTEMPT_COUNT } from '../../domain/importRules';
import type { ExternalFile } from '../../platform/fileExchange';
import type { PickedFiles } from '../../services/appEvents';
import { createImportStore, type PasswordPrompt } from '../../stores/importStore';
import { ImportSheet } from './ImportSheet';

function ImportPasswordSheet({ title, remainingAttemptCount, isChecking, submitPassword }: PasswordPrompt): ReactNode {
  const { t } = useTranslation();
  const isFirstAttempt = remainingAttemptCount === MAX_PASSWORD_ATTEMPT_COUNT;
  return (
    <PdfPasswordSheet
      documentTitle={title}
      errorMessage={isFirstAttempt ? null : t('pdfImport.password.attemptsLeft', { count: remainingAttemptCount })}
      isChecking={isChecking}
      onSubmit={submitPassword}
      onClose={() => submitPassword(null)}
    />
  );
}

/** Imports picked and incoming files, and shows their sheets over whichever screen is open. */
export function ImportHost(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { fileExchange } = usePlatform();
  const [store] = useState(() => createImportStore(services));
  const { items, passwordPrompt, importFiles, dismissBatch } = useStore(store);

  function openDocument(documentId: string): void {
    navigation.dispatch(StackActions.push('Reader', { documentId }));
  }

  const importPickedFiles = useEffectEvent(async ({ files, folderId }: PickedFiles) => {
    const documents = await importFiles(files, { folderId, defaultTitle: t('pdfImport.defaultTitle') });
    const [firstDocument] = documents;
    if (!firstDocument) return;
    const openAction = { label: t('pdfImport.open'), onPress: () => openDocument(firstDocument.id) };
    showToast({
      tone: 'success',
      message: t('pdfImport.imported', { count: documents.length, title: firstDocument.title }),
      action: documents.length === 1 ? openAction : undefined,
    });
  });

  const importIncomingFile = useEffectEvent(async (file: ExternalFile) => {
    const [firstDocument] = await importFiles([file], { folderId: null, defaultTitle: t('pdfImport.defaultTitle') });
    if (firstDocument) openDocument(firstDocument.id);
  });

  useEffect(() => {
    const handlePickedFiles = (pickedFiles: PickedFiles): void => void importPickedFiles(pickedFiles);
    services.events.on('filesPicked', handlePickedFiles);
    return () => services.events.off('filesPicked', handlePickedFiles);
  }, [services]);

  useEffect(() => fileExchange.subscribeToIncomingFiles((file) => void importIncomingFile(file)), [fileExchange]);

  if (passwordPrompt) return <ImportPasswordSheet key={passwordPrompt.itemId} {...passwordPrompt} />;
  return items.length > 0 && <ImportSheet items={items} onClose={dismissBatch} />;
}
