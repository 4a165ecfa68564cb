import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useServices } from '../../contexts/ServicesContext';
import type { ReviewCard } from '../../domain/review/reviewQueue';
import { useErrorToast } from '../../hooks/useErrorToast';
import { saveCardAnswer } from '../../services/review/cardContent';

const MAX_ANSWER_LENGTH = 200;

interface AnswerEditorSheetProps {
  card: ReviewCard;
  initialAnswer: string;
  onClose(): void;
}

export function AnswerEditorSheet({ card, initialAnswer, onClose }: AnswerEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [answer, setAnswer] = useState(initialAnswer);
  const { mutate: saveAnswer, isPending } = useMutation({
    mutationFn: () => saveCardAnswer(services, card, answer),
    onSuccess: onClose,
    onError: useErrorToast(),
  });

  return (
    <FormSheet
      title={t(initialAnswer === '' ? 'review.addAnswer' : 'review.editAnswer')}
      submitLabel={t('common.save')}
      hasUnsavedChanges={answer !== initialAnswer}
      isBusy={isPending}
      onSubmit={saveAnswer}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t('review.answer')}
        value={answer}
        maxLength={MAX_ANSWER_LENGTH}
        enterKeyHint="done"
        onChangeText={setAnswer}
        onSubmitEditing={() => saveAnswer()}
      />
    </FormSheet>
  );
}
