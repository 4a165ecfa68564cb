import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastAnimationConfig,
  type ToastConfig,
  type ToastPosition,
  type ToastShowParams,
} from 'react-native-toast-message';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing, TRANSITION_DURATION_MS } from '../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar, and on a phone the reader's tool bar and page indicator. */
const BOTTOM_OFFSET_DP = 120;

/** A toast fades in at its final position, because a slide would move its action away from under a quick tap. */
const NO_SLIDE_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };
const FADE_ANIMATION = { animationName: { from: { opacity: 0 } }, animationDuration: TRANSITION_DURATION_MS };

interface ToastContent {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

let latestToast: ToastShowParams = {};

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  const visibilityTime = content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  latestToast = { type: 'message', props: content, visibilityTime };
  Toast.show(latestToast);
}

function ToastMessage({ message, tone = 'neutral', action, onHide }: ToastContent & { onHide(): void }): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View role="alert" style={[styles.toast, FADE_ANIMATION]}>
      <AppIcon name={TONES[tone].icon} color={TONES[tone].color} size={20} />
      <AppText style={styles.message}>{message}</AppText>
      {action && (
        // The library's swipe gesture would otherwise cancel a press that drifts by more than 2 dp.
        <Touchable cancelable={false} onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color="link">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible, hide }) => isVisible && <ToastMessage {...props} onHide={hide} />,
};

/** Displays toasts. A modal covers the root host, so each sheet mounts its own. */
export function ToastHost({ position = 'bottom' }: { position?: ToastPosition }): ReactNode {
  const insets = useSafeAreaInsets();
  const hasToastRef = useRef(false);

  // The host of a sheet that closes passes its toast to the host below it.
  useEffect(() => {
    return () => {
      if (hasToastRef.current) Toast.show(latestToast);
    };
  }, []);

  return (
    <Toast
      config={toastConfig}
      position={position}
      topOffset={insets.top + spacing.xl}
      bottomOffset={insets.bottom + BOTTOM_OFFSET_DP}
      animationConfig={NO_SLIDE_ANIMATION}
      onShow={() => (hasToastRef.current = true)}
      onHide={() => (hasToastRef.current = false)}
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
