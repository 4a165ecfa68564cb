import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppIcon } from '../../components/AppIcon';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { ROW_THUMBNAIL_SIZE, ThumbnailRow } from '../../components/ThumbnailRow';
import { useServices } from '../../contexts/ServicesContext';
import { getRemainingDayCount, type TrashEntry } from '../../domain/library/trashEntries';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/tokens';

interface TrashRowProps {
  entry: TrashEntry;
  onRestore(): void;
  onDelete(): void;
}

export function TrashRow({ entry, onRestore, onDelete }: TrashRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const RestoreButton = useIsCompact() ? IconButton : ActionButton;
  const { name, document } = entry;
  const size = document
    ? t('common.pageCount', { count: document.pageCount })
    : t('library.documentCount', { count: entry.documentIds.length });
  const remainingTime = t('settings.trash.remainingDays', { count: getRemainingDayCount(entry, clock.getTime()) });
  const thumbnail = document ? (
    <DocumentThumbnail document={document} {...ROW_THUMBNAIL_SIZE} />
  ) : (
    <AppIcon name="folder-outline" size={32} color="secondaryLabel" />
  );
  return (
    <Panel style={styles.panel}>
      <ThumbnailRow thumbnail={thumbnail} title={name} description={`${size} · ${remainingTime}`}>
        <View style={styles.actions}>
          <RestoreButton
            variant="secondary"
            icon="restore"
            label={t('settings.trash.restore')}
            aria-label={t('settings.trash.restoreItem', { name })}
            onPress={onRestore}
          />
          <IconButton
            variant="danger"
            icon="delete-forever-outline"
            label={t('settings.trash.deleteItem', { name })}
            onPress={onDelete}
          />
        </View>
      </ThumbnailRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.sm },
});
