import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StackScreenFrame } from '../../../components/StackScreenFrame';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { createThemedStyles } from '../../../theme/appTheme';
import { spacing } from '../../../theme/tokens';
import { useSessionValue } from '../SessionContext';
import { ExamTimer } from './ExamTimer';
import { SubmitButton } from './SubmitButton';

const TOOLS_WIDTH_DP = 380;
const SINGLE_ROW_MIN_WIDTH_DP = 940;

/** The top bar of a sheet. In a narrow window, `tools` have a row of their own; on a phone, `CardPanel` has the timer. */
export function SheetFrame({ tools, children }: { tools?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH_DP;
  const title = useSessionValue((session) => session.title);
  const toolGroup = tools && <View style={styles.tools}>{tools}</View>;
  const actions = (
    <>
      {isSingleRow && toolGroup}
      <View style={[styles.actions, isSingleRow && styles.fill]}>
        {!isCompact && <ExamTimer />}
        <SubmitButton />
      </View>
    </>
  );
  return (
    <StackScreenFrame title={title} actions={actions}>
      {!isSingleRow && toolGroup && <View style={styles.toolRow}>{toolGroup}</View>}
      {children}
    </StackScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  tools: { width: TOOLS_WIDTH_DP, maxWidth: '100%', flexDirection: 'row' },
  toolRow: {
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
