import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import type { TabRoutes } from '../screens/routes';
import { createThemedStyles } from '../theme/appTheme';
import { radius, spacing } from '../theme/tokens';

const TABS = {
  Library: { icon: 'bookshelf', labelKey: 'common.tabs.library' },
  PastPapers: { icon: 'file-document-multiple-outline', labelKey: 'common.tabs.pastPapers' },
  Omr: { icon: 'dots-grid', labelKey: 'common.tabs.omr' },
  Settings: { icon: 'cog-outline', labelKey: 'common.tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={isSelected && styles.raisedIcon}>
              <AppIcon name={icon} color={isSelected ? 'onPrimary' : 'tertiaryLabel'} />
            </View>
            <AppText
              variant="footnote"
              color={isSelected ? 'label' : 'tertiaryLabel'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: 140,
    height: 66,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: 10,
  },
  raisedIcon: {
    width: 48,
    height: 48,
    marginTop: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: `2px 2px 0 ${colors.onPrimary}`,
  },
}));
