import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { formatDuration } from '../../i18n/formatOmr';
import { MIN_TOUCH_TARGET_DP } from '../../theme/tokens';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';

interface ResendButtonProps {
  /** A countdown stands in for the button until this time. */
  resendAt: number;
  isBusy: boolean;
  onPress(): void;
}

export function ResendButton({ resendAt, isBusy, onPress }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(clock.getTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(clock.getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const remainingSeconds = Math.ceil((resendAt - currentTime) / 1000);
  if (remainingSeconds <= 0)
    return <ActionButton variant="plain" label={t('account.resend')} isBusy={isBusy} onPress={onPress} />;

  return (
    <View style={styles.countdown}>
      <AppText color="tertiaryLabel" isCentered style={styles.countdownText}>
        {t('account.resendCountdown', { time: formatDuration(remainingSeconds * 1000) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  countdownText: { fontVariant: ['tabular-nums'] },
});
