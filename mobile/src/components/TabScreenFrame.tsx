import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useScreenGutter } from '../hooks/useScreenGutter';
import { createThemedStyles } from '../theme/appTheme';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface TabScreenFrameProps {
  title: string;
  subtitle?: string;
  /** Centres the heading row in a column of at most this many dp. */
  maxContentWidth?: number;
  /** Controls at the end of the heading row. */
  actions?: ReactNode;
  /** A column before the heading and the content. */
  sidebar?: ReactNode;
  children: ReactNode;
}

/** The background, safe area and heading of a tab. `children` apply `useScreenGutter` themselves, so that lists scroll edge to edge. */
export function TabScreenFrame({
  title,
  subtitle,
  maxContentWidth,
  actions,
  sidebar,
  children,
}: TabScreenFrameProps): ReactNode {
  const styles = useStyles();
  const gutter = useScreenGutter(maxContentWidth);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {sidebar}
      <View style={styles.main}>
        <View style={[styles.header, { paddingHorizontal: gutter }]}>
          <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
        {subtitle !== undefined && (
          <AppText color="secondaryLabel" style={[styles.subtitle, { marginHorizontal: gutter }]}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { flex: 1 },
  header: { minHeight: 84, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  subtitle: { marginTop: -spacing.lg, marginBottom: spacing.md },
}));
