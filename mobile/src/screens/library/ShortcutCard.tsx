import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type AppIconName } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/appTheme';
import { radius, spacing } from '../../theme/tokens';

interface ShortcutCardProps {
  icon: AppIconName;
  title: string;
  description: string;
  isEmphasized?: boolean;
  onPress(): void;
}

export function ShortcutCard({ icon, title, description, isEmphasized, onPress }: ShortcutCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Panel isEmphasized={isEmphasized} style={styles.panel}>
        <View style={styles.iconTile}>
          <AppIcon name={icon} />
        </View>
        <View style={styles.labels}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="tertiaryLabel" numberOfLines={2}>
            {description}
          </AppText>
        </View>
        <AppIcon name="chevron-right" size={20} />
      </Panel>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Two cards share a row when each can be this wide.
  card: { flexBasis: 300, flexGrow: 1, flexShrink: 1, marginBottom: spacing.md },
  panel: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconTile: { padding: 11, borderRadius: radius.md, backgroundColor: colors.cardMuted },
  labels: { flex: 1 },
}));
