import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { LoadFailure } from '../../components/LoadFailure';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ProgressTrack } from '../../components/ProgressTrack';
import { Sheet } from '../../components/Sheet';
import { usePlatform } from '../../contexts/PlatformContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { ExportedFile } from '../../services/export/exportPages';
import { type ExportSource, loadExportSource } from '../../services/export/loadExportSource';
import { ExportedFileList } from './ExportedFileList';
import { ExportOptions } from './ExportOptions';
import { ExportSummary } from './ExportSummary';
import { useExport } from './useExport';
import { useExportForm } from './useExportForm';

const STEP_TITLE_KEYS = {
  options: 'pdfExport.action',
  confirmDecryption: 'pdfExport.encryptedTitle',
  writing: 'pdfExport.progress',
  ready: 'pdfExport.readyTitle',
} as const;

/** One sheet holds every step, because iOS presents the share sheet from it as soon as the file is ready. */
function ExportSteps({ source, onClose }: { source: ExportSource; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { fileExchange } = usePlatform();
  const showError = useErrorToast();
  const sharing = useMutation({
    mutationFn: ({ path, fileName }: ExportedFile) => fileExchange.sharePdf(path, fileName),
    onError: showError,
  });
  const { step, startExport, cancelExport } = useExport(source, ([firstFile, ...otherFiles]) => {
    if (firstFile && otherFiles.length === 0) sharing.mutate(firstFile);
  });
  const form = useExportForm(source, startExport);
  const count = form.selectedPageCount;

  const actions = (
    <>
      {step.kind !== 'ready' && (
        <ActionButton label={t('common.cancel')} onPress={step.kind === 'options' ? onClose : cancelExport} />
      )}
      {step.kind === 'options' && (
        <ActionButton
          variant="primary"
          label={count > 0 ? t('pdfExport.start', { count }) : t('pdfExport.action')}
          disabled={count === 0 && form.fields.scope === 'annotated'}
          onPress={form.submitForm}
        />
      )}
      {step.kind === 'confirmDecryption' && (
        <ActionButton
          variant="primary"
          label={t('pdfExport.encryptedConfirm')}
          onPress={() => startExport({ ...step.request, allowsDecryption: true })}
        />
      )}
      {step.kind === 'ready' && <ActionButton variant="primary" label={t('common.done')} onPress={onClose} />}
    </>
  );

  return (
    <Sheet title={t(STEP_TITLE_KEYS[step.kind])} actions={actions} closesOnBackdropPress={false} onClose={onClose}>
      <ExportSummary source={source} isBusy={step.kind === 'writing'} />
      {step.kind === 'options' && step.errorMessage !== undefined && (
        <NoticeBanner tone="danger" message={step.errorMessage} />
      )}
      {step.kind === 'options' && <ExportOptions form={form} />}
      {step.kind === 'confirmDecryption' && <AppText color="secondaryLabel">{t('pdfExport.encryptedMessage')}</AppText>}
      {step.kind === 'writing' && <ProgressTrack fraction={step.fraction} label={t('pdfExport.progress')} />}
      {step.kind === 'ready' && (
        <ExportedFileList files={step.files} onShare={(file) => !sharing.isPending && sharing.mutate(file)} />
      )}
    </Sheet>
  );
}

export function ExportSheet({ documentId, onClose }: { documentId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const source = useLocalQuery({
    queryKey: ['exportSource', documentId],
    queryFn: () => loadExportSource(services, documentId),
    dependsOn: ['document', 'page'],
    gcTime: 0,
  });
  if (source.data) return <ExportSteps source={source.data} onClose={onClose} />;
  if (source.isPending) return null;
  return (
    <Sheet title={t('pdfExport.action')} onClose={onClose}>
      <LoadFailure onRetry={source.refetch} />
    </Sheet>
  );
}
