import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Panel } from './Panel';

interface RowGroupProps {
  title?: string;
  /** The rows. A divider is drawn between direct children. */
  children: ReactNode;
}

export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="tertiaryLabel" style={styles.title}>
          {title}
        </AppText>
      )}
      <Panel style={styles.panel}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { marginLeft: spacing.xs },
  panel: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
}));
