import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { radius, spacing } from '../theme/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';

interface StatusMessageProps {
  title: string;
  message?: string;
  icon?: AppIconName;
  illustration?: ReactNode;
  /** The buttons that lead on from this state, with the main action first. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error, offline or signed-out state. */
export function StatusMessage({ title, message, icon, illustration, children }: StatusMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <AppIcon name={icon} size={32} />
        </View>
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryLabel" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  iconTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  column: { width: '100%', maxWidth: 360, gap: spacing.sm },
}));
