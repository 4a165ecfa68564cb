import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIcon } from '../../../components/AppIcon';
import { Touchable } from '../../../components/Touchable';
import { useSettingsStore } from '../../../contexts/SettingsContext';
import { createThemedStyles } from '../../../theme/appTheme';
import { MIN_TOUCH_TARGET_DP, radius, spacing } from '../../../theme/tokens';

/** The only chrome of focus mode. The status bar is hidden while it is mounted. */
export function ExitFocusButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const settingsStore = useSettingsStore();
  return (
    <>
      <StatusBar hidden />
      <Touchable
        aria-label={t('reader.exitFocusMode')}
        onPress={() => settingsStore.setState({ focusMode: false })}
        style={[styles.target, { top: insets.top + spacing.xs, right: insets.right + spacing.xs }]}
      >
        <View style={styles.circle}>
          <AppIcon name="fullscreen-exit" size={20} color="secondaryLabel" />
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { position: 'absolute', width: MIN_TOUCH_TARGET_DP, height: MIN_TOUCH_TARGET_DP, padding: 5 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
}));
