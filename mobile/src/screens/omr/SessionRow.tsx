import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { StatusTag } from '../../components/StatusTag';
import { Touchable } from '../../components/Touchable';
import type { OmrSession } from '../../domain/entities/omrSession';
import { formatNumberList } from '../../domain/omr/numberLists';
import { countMarkedAnswers, getDeadline } from '../../domain/omr/sessionChanges';
import { listQuestionNumbers } from '../../domain/omr/sheetFormat';
import { formatDayAndTime, formatDuration } from '../../i18n/formatOmr';
import { createThemedStyles } from '../../theme/appTheme';
import { radius, spacing } from '../../theme/tokens';
import { useRemainingSeconds, WARNING_THRESHOLD_SEC } from './useRemainingSeconds';

function TimeLeftTag({ deadline }: { deadline: number }): ReactNode {
  const { t } = useTranslation();
  const remainingSec = useRemainingSeconds(deadline);
  return (
    <StatusTag
      tone={remainingSec <= WARNING_THRESHOLD_SEC ? 'danger' : 'neutral'}
      label={t('omr.sheet.timeLeft', { time: formatDuration(remainingSec * 1000) })}
    />
  );
}

export function SessionRow({ session, onOpenMenu }: { session: OmrSession; onOpenMenu(): void }): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { title, questionCount, score } = session;
  const isInProgress = session.state === 'inProgress';
  const deadline = getDeadline(session);
  const progress = isInProgress
    ? t('omr.markedCount', { markedCount: countMarkedAnswers(session), questionCount })
    : t('omrSetup.summary', { numbers: formatNumberList(listQuestionNumbers(session)) });

  return (
    <Panel role="listitem" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate(isInProgress ? 'OmrSheet' : 'OmrResult', { sessionId: session.id })}
        onLongPress={onOpenMenu}
        style={styles.content}
      >
        <View style={[styles.tile, isInProgress && styles.activeTile]}>
          {score === null ? (
            <AppIcon
              name={isInProgress ? 'pencil-outline' : 'check-all'}
              color={isInProgress ? 'onPrimary' : 'label'}
            />
          ) : (
            <AppText variant="title" aria-label={t('omr.list.score', { score })}>
              {score}
            </AppText>
          )}
        </View>
        <View style={styles.labels}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {isInProgress && deadline !== null && <TimeLeftTag deadline={deadline} />}
            {!isInProgress && score === null && <StatusTag label={t('omr.list.noKey')} />}
          </View>
          <AppText variant="caption" color="tertiaryLabel">
            {`${progress} · ${formatDayAndTime(session.submittedAt ?? session.startedAt, i18n)}`}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="dots-horizontal" label={t('omr.options', { title })} onPress={onOpenMenu} />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.cardMuted,
  },
  activeTile: { backgroundColor: colors.primary },
  labels: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
}));
