import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/Sheet';
import { type ImportItem, isImportPending } from '../../stores/importStore';
import { ImportRow } from './ImportRow';

interface ImportSheetProps {
  items: readonly ImportItem[];
  /** Also cancels the files that have not finished. */
  onClose(): void;
}

/** Shows the progress of a batch of files and, afterwards, why any of them failed. */
export function ImportSheet({ items, onClose }: ImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentIndex = items.findIndex(isImportPending);
  const isRunning = currentIndex >= 0;
  const title = isRunning
    ? t('pdfImport.importingTitle', { position: currentIndex + 1, count: items.length })
    : t('pdfImport.failedTitle', { count: items.filter((item) => item.status.state === 'failed').length });
  const action = (
    <ActionButton
      variant={isRunning ? 'secondary' : 'primary'}
      label={t(isRunning ? 'common.cancel' : 'common.done')}
      onPress={onClose}
    />
  );
  return (
    <Sheet title={title} actions={action} closesOnBackdropPress={!isRunning} onClose={onClose}>
      {items.map((item) => (
        <ImportRow key={item.id} item={item} />
      ))}
    </Sheet>
  );
}
