import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { formatPageRange, parsePageNumber } from '../../../domain/pageNumbers';

interface PageNumberSheetProps {
  title: string;
  label: string;
  confirmLabel: string;
  pageCount: number;
  onSubmit(pageIndex: number): void;
  /** Also called before `onSubmit`. */
  onClose(): void;
}

export function PageNumberSheet({
  title,
  label,
  confirmLabel,
  pageCount,
  onSubmit,
  onClose,
}: PageNumberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const pageIndex = parsePageNumber(text, pageCount);

  function submitPageNumber(): void {
    setHasSubmitted(true);
    if (pageIndex === null) return;
    onClose();
    onSubmit(pageIndex);
  }

  const actions = <ActionButton variant="primary" label={confirmLabel} onPress={submitPageNumber} />;
  return (
    <Sheet title={title} maxWidth={360} actions={actions} onClose={onClose}>
      <TextField
        autoFocus
        label={label}
        value={text}
        placeholder={formatPageRange({ firstIndex: 0, lastIndex: pageCount - 1 })}
        errorMessage={hasSubmitted && pageIndex === null ? t('reader.goTo.outOfRange', { pageCount }) : null}
        inputMode="numeric"
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitPageNumber}
      />
    </Sheet>
  );
}
