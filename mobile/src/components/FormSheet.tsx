import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from './ActionButton';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'maxWidth' | 'children' | 'onClose'> {
  submitLabel: string;
  hasUnsavedChanges: boolean;
  isBusy?: boolean;
  /** Replaces the Cancel button. */
  secondaryAction?: ReactNode;
  onSubmit(): void;
}

/** A sheet with a submit button. Every way of dismissing it asks for confirmation while `hasUnsavedChanges` is true. */
export function FormSheet({
  submitLabel,
  hasUnsavedChanges,
  isBusy,
  secondaryAction,
  children,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (!hasUnsavedChanges) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  const actions = (
    <>
      {secondaryAction ?? <ActionButton label={t('common.cancel')} onPress={requestClose} />}
      <ActionButton variant="primary" label={submitLabel} isBusy={isBusy} onPress={() => onSubmit()} />
    </>
  );
  return (
    <Sheet {...sheetProps} actions={actions} onClose={requestClose}>
      {children}
      {isConfirmingDiscard && (
        <ConfirmationSheet
          isDestructive
          {...t('common.discard', { returnObjects: true })}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
