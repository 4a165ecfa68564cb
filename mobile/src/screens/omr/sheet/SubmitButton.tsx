import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { OmrSession } from '../../../domain/entities/omrSession';
import { formatNumberList } from '../../../domain/omr/numberLists';
import { listQuestionNumbers } from '../../../domain/omr/sheetFormat';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { StackScreenProps } from '../../routes';
import { useSessionStore, useSessionValue } from '../SessionContext';

function listWarnings(session: OmrSession, t: TFunction): string[] {
  const questionNumbers = listQuestionNumbers(session);
  const blankNumbers = questionNumbers.filter((_, index) => session.answers[index] === null);
  const flaggedNumbers = questionNumbers.filter((_, index) => session.flaggedIndexes.includes(index));
  const warnings: string[] = [];
  if (blankNumbers.length > 0) {
    warnings.push(t('omr.sheet.blankWarning', { count: blankNumbers.length, numbers: formatNumberList(blankNumbers) }));
  }
  if (flaggedNumbers.length > 0) {
    warnings.push(t('omr.sheet.flagWarning', { numbers: formatNumberList(flaggedNumbers) }));
  }
  return warnings;
}

/** Submits the sheet, asking first about blank and flagged questions. On a submitted sheet it opens the result. */
export function SubmitButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'OmrSheet'>['navigation']>();
  const store = useSessionStore();
  const sessionId = useSessionValue((session) => session.id);
  const isSubmitted = useSessionValue((session) => session.state === 'submitted');
  const [warnings, setWarnings] = useState<string[]>([]);
  const openResult = (): void => navigation.popTo('OmrResult', { sessionId });
  const submission = useMutation({
    mutationFn: () => store.applyChange({ kind: 'submit' }),
    onSuccess: openResult,
    onError: useErrorToast(),
  });

  function requestSubmission(): void {
    const currentWarnings = listWarnings(store.getState().session, t);
    if (currentWarnings.length > 0) setWarnings(currentWarnings);
    else submission.mutate();
  }

  if (isSubmitted) {
    return (
      <ActionButton variant="primary" label={t('omr.seeResult')} isBusy={submission.isPending} onPress={openResult} />
    );
  }
  return (
    <>
      <ActionButton variant="primary" label={t('omr.sheet.submit')} onPress={requestSubmission} />
      {warnings.length > 0 && (
        <ConfirmationSheet
          title={t('omr.sheet.confirmTitle')}
          message={warnings.join('\n\n')}
          confirmLabel={t('omr.sheet.submit')}
          onConfirm={() => submission.mutate()}
          onClose={() => setWarnings([])}
        />
      )}
    </>
  );
}
