import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ProgressTrack } from '../../components/ProgressTrack';
import { Sheet } from '../../components/Sheet';

interface ProgressSheetProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function ProgressSheet({ title, message, fraction, onCancel }: ProgressSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      actions={<ActionButton label={t('common.cancel')} onPress={onCancel} />}
      closesOnBackdropPress={false}
      onClose={onCancel}
    >
      <AppText color="secondaryLabel">{message}</AppText>
      <ProgressTrack fraction={fraction} label={message} />
    </Sheet>
  );
}
