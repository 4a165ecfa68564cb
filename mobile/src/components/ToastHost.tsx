import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Lets a sheet that is closing unmount first. Its host would otherwise receive the toast and take it along. */
const SHOW_DELAY_MS = 100;
/** Clears the tab bar and the phone's tool bar. */
const BOTTOM_OFFSET_DP = 96;

interface ToastContent {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  const visibilityTime = content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  setTimeout(() => Toast.show({ type: 'message', props: content, visibilityTime }), SHOW_DELAY_MS);
}

function ToastMessage({ message, tone = 'neutral', action }: ToastContent): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <AppIcon name={TONES[tone].icon} color={TONES[tone].color} size={20} />
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color="link">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} /> };

/** Displays toasts. A modal covers the root host, so each sheet mounts its own. */
export function ToastHost({ position = 'bottom' }: { position?: ToastPosition }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position={position}
      topOffset={insets.top + spacing.xl}
      bottomOffset={insets.bottom + BOTTOM_OFFSET_DP}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_TARGET_DP,
    minWidth: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
