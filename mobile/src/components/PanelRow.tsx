import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { radius } from '../theme/tokens';

interface PanelRowProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** An item of a virtualised list. Consecutive rows together look like one `Panel`. */
export function PanelRow({ isFirst, isLast, style, ...viewProps }: PanelRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="listitem"
      {...viewProps}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
}));
