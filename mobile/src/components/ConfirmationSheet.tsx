import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <ActionButton label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      <AppText color="secondaryLabel">{message}</AppText>
    </Sheet>
  );
}
