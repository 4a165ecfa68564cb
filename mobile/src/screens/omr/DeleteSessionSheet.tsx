import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useServices } from '../../contexts/ServicesContext';
import type { OmrSession } from '../../domain/entities/omrSession';
import { useErrorToast } from '../../hooks/useErrorToast';
import { deleteOmrSession } from '../../services/omr/deleteOmrSession';

interface DeleteSessionSheetProps {
  session: OmrSession;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteSessionSheet({ session, onDeleted, onClose }: DeleteSessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const deletion = useMutation({
    mutationFn: () => deleteOmrSession(services, session),
    onSuccess: () => onDeleted(),
    onError: useErrorToast(),
  });
  return (
    <ConfirmationSheet
      isDestructive
      title={t('omr.deletion.title')}
      message={t('omr.deletion.message')}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
