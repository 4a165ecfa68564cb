import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';

interface PanelProps extends ViewProps {
  /** Adds the ink outline and offset shadow. A screen has at most one such panel. */
  isEmphasized?: boolean;
}

export function Panel({ isEmphasized, style, ...viewProps }: PanelProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, isEmphasized && styles.emphasized, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  emphasized: { borderColor: colors.outline, boxShadow: shadows.offset },
}));
