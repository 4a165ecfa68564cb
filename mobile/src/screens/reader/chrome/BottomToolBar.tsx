import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../theme/appTheme';
import { ToolButtons } from '../tools/toolbar/ToolButtons';

/** Holds the tools on a phone, within reach of the thumb. */
export function BottomToolBar(): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <ToolButtons />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
