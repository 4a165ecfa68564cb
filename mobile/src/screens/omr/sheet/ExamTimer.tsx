import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { playHapticTick } from '../../../components/haptics';
import { showToast } from '../../../components/ToastHost';
import { getDeadline } from '../../../domain/omr/sessionChanges';
import { formatDuration } from '../../../i18n/formatOmr';
import { createThemedStyles } from '../../../theme/appTheme';
import { radius, spacing } from '../../../theme/tokens';
import { useSessionValue } from '../SessionContext';
import { useRemainingSeconds, WARNING_THRESHOLD_SEC } from '../useRemainingSeconds';

function Countdown({ deadline }: { deadline: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const remainingSec = useRemainingSeconds(deadline);
  const isEnding = remainingSec <= WARNING_THRESHOLD_SEC;
  const hasWarnedRef = useRef(isEnding);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!isEnding || hasWarnedRef.current) return;
    hasWarnedRef.current = true;
    if (remainingSec === 0) return;
    playHapticTick();
    showToast({ tone: 'warning', message: t('omr.sheet.timeWarning', { count: Math.ceil(remainingSec / 60) }) });
  }, [isEnding, remainingSec, t]);

  const time = formatDuration(remainingSec * 1000);
  const color = isEnding ? 'danger' : 'label';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('omr.sheet.timeLeft', { time })}
      style={[styles.timer, isEnding && styles.endingTimer]}
    >
      <AppIcon name={isEnding ? 'timer-alert-outline' : 'timer-outline'} color={color} />
      <AppText variant="title" color={color} style={styles.time}>
        {time}
      </AppText>
    </View>
  );
}

/** Counts down while a timed sheet is in progress, and keeps the screen awake. `OmrExpiryHost` submits the sheet. */
export function ExamTimer(): ReactNode {
  const deadline = useSessionValue((session) => (session.state === 'inProgress' ? getDeadline(session) : null));
  return deadline !== null && <Countdown deadline={deadline} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm, borderRadius: radius.md },
  endingTimer: { backgroundColor: colors.dangerContainer },
  time: { fontVariant: ['tabular-nums'] },
}));
