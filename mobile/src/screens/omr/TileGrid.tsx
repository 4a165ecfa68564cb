import { Children, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';

const TILE_MARGIN_DP = 3;
const TEN_COLUMN_MIN_WIDTH_DP = 560;

/** Lays out one tile for each question in rows of five or ten, as printed keys do. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const [isNarrow, setIsNarrow] = useState(useIsCompact());
  return (
    <View
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < TEN_COLUMN_MIN_WIDTH_DP)}
      style={styles.grid}
    >
      {Children.map(children, (tile) => (
        <View style={isNarrow ? styles.fifth : styles.tenth}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN_DP },
  // Exact percentages can add up to more than the row after rounding, which would wrap its last tile.
  fifth: { width: '19.99%', padding: TILE_MARGIN_DP },
  tenth: { width: '9.99%', padding: TILE_MARGIN_DP },
});
