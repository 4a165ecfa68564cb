import { Fragment, type ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { DocumentPane } from '../DocumentPane';
import { LecturePane } from '../lectures/LecturePane';
import { useReaderState } from '../ReaderContext';
import { SplitDivider } from './SplitDivider';

interface SplitSectionProps {
  isFirst: boolean;
  splitRatio: SharedValue<number>;
  children: ReactNode;
}

function SplitSection({ isFirst, splitRatio, children }: SplitSectionProps): ReactNode {
  // Percentages, because a lone section whose flexGrow is below 1 would not fill its parent.
  const sizeStyle = useAnimatedStyle(() => ({ flexGrow: 100 * (isFirst ? splitRatio.get() : 1 - splitRatio.get()) }));
  return <Animated.View style={[styles.section, sizeStyle]}>{children}</Animated.View>;
}

/** Lays out the panes. `bottomInset` is the height of the system area that overlaps their bottom edge. */
export function SplitView({ bottomInset }: { bottomInset: number }): ReactNode {
  const panes = useReaderState((state) => state.panes);
  const isStacked = useIsCompact();
  const splitRatio = useSharedValue(0.5);
  const totalLength = useSharedValue(1);

  function measureLength({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    totalLength.set(isStacked ? layout.height : layout.width);
  }

  return (
    <View onLayout={measureLength} style={[styles.container, isStacked && styles.stackedContainer]}>
      {panes.map((entry, index) => {
        const isAtBottom = !isStacked || index === panes.length - 1;
        return (
          <Fragment key={entry.id}>
            {index > 0 && <SplitDivider isStacked={isStacked} splitRatio={splitRatio} totalLength={totalLength} />}
            <SplitSection isFirst={index === 0} splitRatio={splitRatio}>
              {entry.content.kind === 'lecture' ? (
                <LecturePane paneId={entry.id} lecture={entry.content.lecture} />
              ) : (
                <DocumentPane entry={entry} content={entry.content} bottomInset={isAtBottom ? bottomInset : 0} />
              )}
            </SplitSection>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  stackedContainer: { flexDirection: 'column' },
  section: { flexBasis: 0, overflow: 'hidden' },
});
