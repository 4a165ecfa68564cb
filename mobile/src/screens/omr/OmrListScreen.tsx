import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { LoadFailure } from '../../components/LoadFailure';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { StatusMessage } from '../../components/StatusMessage';
import { TabScreenFrame } from '../../components/TabScreenFrame';
import { ThumbnailRowSkeletons } from '../../components/ThumbnailRow';
import { useServices } from '../../contexts/ServicesContext';
import { listOmrSessions } from '../../db/repositories/omrSessionRepository';
import { OMR_STATES, type OmrSession } from '../../domain/entities/omrSession';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useScreenGutter } from '../../hooks/useScreenGutter';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../theme/tokens';
import type { TabScreenProps } from '../routes';
import { CardIllustration } from './CardIllustration';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { SessionRow } from './SessionRow';

/** A state stands for the heading of its group. */
type ListItem = OmrSession | OmrSession['state'];

function buildListItems(sessions: readonly OmrSession[]): ListItem[] {
  return OMR_STATES.flatMap((state) => {
    const group = sessions.filter((session) => session.state === state);
    return group.length > 0 ? [state, ...group] : [];
  });
}

export function OmrListScreen({ navigation }: TabScreenProps<'Omr'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const isCompact = useIsCompact();
  const gutter = useScreenGutter(MAX_COLUMN_WIDTH_DP);
  const [dialog, setDialog] = useState<{ kind: 'menu' | 'delete'; session: OmrSession } | null>(null);
  const query = useLocalQuery({
    queryKey: ['omrSessions'],
    queryFn: () => listOmrSessions(database),
    dependsOn: ['omrSession'],
  });
  const isEmpty = query.data?.length === 0;
  const closeDialog = (): void => setDialog(null);
  const newSheetButton = (
    <ActionButton
      variant="primary"
      icon="plus"
      label={t('omr.list.newSheet')}
      onPress={() => navigation.navigate('OmrSetup', {})}
    />
  );

  function listMenuItems(session: OmrSession): MenuItem[] {
    return [
      {
        icon: 'refresh',
        label: t('omrResult.tryAgain'),
        onPress: () => navigation.navigate('OmrSetup', { previousSessionId: session.id }),
      },
      {
        icon: 'trash-can-outline',
        label: t('omr.deletion.action'),
        isDestructive: true,
        onPress: () => setDialog({ kind: 'delete', session }),
      },
    ];
  }

  function renderContent(): ReactNode {
    if (query.isError) return <LoadFailure onRetry={query.refetch} />;
    if (isEmpty) {
      return (
        <StatusMessage
          illustration={<CardIllustration />}
          title={t('omr.list.emptyTitle')}
          message={t('omr.list.emptyMessage')}
        >
          {newSheetButton}
          <ActionButton label={t('common.tabs.pastPapers')} onPress={() => navigation.navigate('PastPapers')} />
        </StatusMessage>
      );
    }
    return (
      <FlashList
        data={buildListItems(query.data ?? [])}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={ThumbnailRowSkeletons}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: spacing.xxl }}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.groupHeading}>
              {t(`omr.list.${item}`)}
            </AppText>
          ) : (
            <SessionRow session={item} onOpenMenu={() => setDialog({ kind: 'menu', session: item })} />
          )
        }
      />
    );
  }

  return (
    <TabScreenFrame
      title={t('common.tabs.omr')}
      subtitle={isCompact ? undefined : t('omr.list.subtitle')}
      maxContentWidth={MAX_COLUMN_WIDTH_DP}
      actions={!isEmpty && newSheetButton}
    >
      {renderContent()}
      {dialog?.kind === 'menu' && (
        <MenuSheet title={dialog.session.title} items={listMenuItems(dialog.session)} onClose={closeDialog} />
      )}
      {dialog?.kind === 'delete' && (
        <DeleteSessionSheet session={dialog.session} onDeleted={closeDialog} onClose={closeDialog} />
      )}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  groupHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
});
