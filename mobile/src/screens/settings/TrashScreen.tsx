import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { LoadFailure } from '../../components/LoadFailure';
import { NoticeBanner } from '../../components/NoticeBanner';
import { StackScreenFrame } from '../../components/StackScreenFrame';
import { StatusMessage } from '../../components/StatusMessage';
import { ThumbnailRowSkeletons } from '../../components/ThumbnailRow';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../contexts/ServicesContext';
import { TRASH_RETENTION_DAYS, type TrashEntry } from '../../domain/library/trashEntries';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useScreenGutter } from '../../hooks/useScreenGutter';
import { deletePermanently } from '../../services/library/deletePermanently';
import { restoreFromTrash } from '../../services/library/trash';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../theme/tokens';
import { TrashRow } from './TrashRow';
import { useTrashEntries } from './useTrashEntries';

interface DeletionRequest {
  title: string;
  entries: readonly TrashEntry[];
}

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorToast();
  const gutter = useScreenGutter(MAX_COLUMN_WIDTH_DP);
  const query = useTrashEntries();
  const entries = query.data ?? [];
  const [deletionRequest, setDeletionRequest] = useState<DeletionRequest | null>(null);
  const restoration = useMutation({
    mutationFn: (entry: TrashEntry) => restoreFromTrash(services, entry),
    onSuccess: (_, { name }) => showToast({ tone: 'success', message: t('settings.trash.restored', { name }) }),
    onError: showError,
  });
  const deletion = useMutation({
    mutationFn: (request: DeletionRequest) => deletePermanently(services, request.entries),
    onSuccess: () => setDeletionRequest(null),
    onError: showError,
  });

  function renderContent(): ReactNode {
    if (query.isError) return <LoadFailure onRetry={query.refetch} />;
    if (query.isSuccess && entries.length === 0) {
      const message = t('settings.trash.emptyMessage', { dayCount: TRASH_RETENTION_DAYS });
      return <StatusMessage icon="trash-can-outline" title={t('settings.trash.emptyTitle')} message={message} />;
    }
    return (
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <TrashRow
            entry={entry}
            onRestore={() => restoration.mutate(entry)}
            onDelete={() =>
              setDeletionRequest({ title: t('settings.trash.deleteTitle', { name: entry.name }), entries: [entry] })
            }
          />
        )}
        ListHeaderComponent={
          <NoticeBanner message={t('settings.trash.retention', { dayCount: TRASH_RETENTION_DAYS })} />
        }
        ListEmptyComponent={<ThumbnailRowSkeletons />}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: spacing.lg }}
      />
    );
  }

  const deleteAllButton = entries.length > 0 && (
    <ActionButton
      variant="danger"
      label={t('settings.trash.deleteAll')}
      onPress={() => setDeletionRequest({ title: t('settings.trash.deleteAllTitle'), entries })}
    />
  );
  return (
    <StackScreenFrame title={t('settings.trash.title')} actions={deleteAllButton}>
      {renderContent()}
      {deletionRequest && (
        <ConfirmationSheet
          isDestructive
          title={deletionRequest.title}
          message={t('settings.trash.deleteMessage')}
          confirmLabel={t('settings.trash.deleteForever')}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(deletionRequest)}
          onClose={() => setDeletionRequest(null)}
        />
      )}
    </StackScreenFrame>
  );
}
