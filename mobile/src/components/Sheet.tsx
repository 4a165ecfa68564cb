import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputReveal } from '../hooks/useFocusedInputReveal';
import { useIsCompact } from '../hooks/useIsCompact';
import { createThemedStyles } from '../theme/appTheme';
import { radius, spacing, TRANSITION_DURATION_MS } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';
import { TransparentModal } from './TransparentModal';

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.xl }] } },
  animationDuration: TRANSITION_DURATION_MS,
};

/** In a shorter window the title and actions scroll too: pinned, they and the keyboard would cover the content. */
const MIN_PINNED_LAYOUT_HEIGHT_DP = 500;

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Buttons below the content, with the main action last. */
  actions?: ReactNode;
  /** The dialog's width on a tablet, in dp. */
  maxWidth?: number;
  /** Set it to false when `children` contain their own scrolling list. */
  isScrollable?: boolean;
  /** Set it to false while a stray tap would discard typed text or interrupt work. */
  closesOnBackdropPress?: boolean;
}

/**
 * A centred dialog on a tablet and a bottom sheet on a phone, shown for as long as it is mounted. iOS cannot present
 * sibling modals together, so a sheet that opens over another must be rendered among that sheet's children.
 */
export function Sheet({
  title,
  onClose,
  children,
  actions,
  maxWidth = 440,
  isScrollable = true,
  closesOnBackdropPress = true,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const revealProps = useFocusedInputReveal();
  const isWindowShort = useWindowDimensions().height < MIN_PINNED_LAYOUT_HEIGHT_DP;
  const isPinned = !isScrollable || !isWindowShort;
  const frameStyle = isCompact
    ? [styles.bottomSheet, { paddingBottom: insets.bottom }]
    : [styles.dialog, { maxWidth, marginBottom: insets.bottom + spacing.lg }];

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
  const footer = actions && <View style={[styles.actions, isCompact && styles.stackedActions]}>{actions}</View>;

  return (
    <TransparentModal aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={!closesOnBackdropPress}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, isCompact && styles.compactContainer, { marginTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.frame, frameStyle, !isMotionReduced && ENTER_ANIMATION]}
          >
            {isPinned && header}
            {isScrollable ? (
              <ScrollView {...revealProps} keyboardShouldPersistTaps="handled" style={styles.body}>
                {!isPinned && header}
                <View style={styles.content}>{children}</View>
                {!isPinned && footer}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.content]}>{children}</View>
            )}
            {isPinned && footer}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </TransparentModal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  compactContainer: { justifyContent: 'flex-end' },
  frame: { flexShrink: 1, borderColor: colors.divider, backgroundColor: colors.card, boxShadow: shadows.floating },
  dialog: { width: '92%', marginBottom: spacing.xl, borderRadius: radius.xl, borderWidth: 1 },
  bottomSheet: { width: '100%', borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingTop: spacing.lg,
    paddingLeft: spacing.xl,
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  stackedActions: { flexDirection: 'column-reverse', flexWrap: 'nowrap' },
}));
