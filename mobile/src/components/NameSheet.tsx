import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findNameError, normalizeName } from '../domain/library/itemNames';
import { useErrorToast } from '../hooks/useErrorToast';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

interface NameSheetProps {
  title: string;
  label: string;
  confirmLabel: string;
  initialName?: string;
  maxLength: number;
  /** The sheet closes when this resolves. When it rejects, the sheet reports the error and keeps the text. */
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameSheet({
  title,
  label,
  confirmLabel,
  initialName = '',
  maxLength,
  onSubmit,
  onClose,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submission = useMutation({
    mutationFn: () => onSubmit(normalizeName(name)),
    onSuccess: () => onClose(),
    onError: useErrorToast(),
  });
  const nameError = findNameError(name, maxLength);
  const visibleError = hasSubmitted || nameError === 'tooLong' ? nameError : null;

  function submitName(): void {
    setHasSubmitted(true);
    if (!nameError && !submission.isPending) submission.mutate();
  }

  return (
    <FormSheet
      title={title}
      submitLabel={confirmLabel}
      hasUnsavedChanges={name !== initialName}
      isBusy={submission.isPending}
      onSubmit={submitName}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={name}
        errorMessage={visibleError && t(`library.nameErrors.${visibleError}`, { maxLength })}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
