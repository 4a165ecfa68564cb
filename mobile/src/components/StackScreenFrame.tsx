import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/appTheme';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackScreenFrameProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The background, safe area and top bar of a screen that is pushed over the tabs. */
export function StackScreenFrame({ title, subtitle, actions, children }: StackScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.topBar}>
        <View style={styles.topBarContent}>
          <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
          <View style={styles.fill}>
            <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="tertiaryLabel" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  topBarContent: {
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  fill: { flex: 1 },
}));
