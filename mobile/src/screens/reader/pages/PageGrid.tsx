import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { getItemAt, splitIntoBatches } from '../../../domain/collections';
import type { Page } from '../../../domain/entities/page';
import type { Size } from '../../../domain/geometry';
import { createThumbnailGrid, getRevealOffset, type ThumbnailGrid } from '../../../domain/thumbnailGrid';
import { createThemedStyles } from '../../../theme/appTheme';
import { radius, spacing } from '../../../theme/tokens';
import { DraggedPage } from './DraggedPage';
import { usePageDrag } from './usePageDrag';

/** Rows stay mounted for one viewport above and one below the visible rows. */
const WINDOW_SIZE = 3;

interface PageGridProps {
  pages: readonly Page[];
  /** The page that the grid scrolls to, at first and whenever it changes. */
  revealedPage?: Page;
  renderCell(page: Page, grid: ThumbnailGrid): ReactNode;
  /** Lets a long press drag a page to another index. */
  onMovePage?(page: Page, index: number): void;
}

function MeasuredPageGrid({
  pages,
  revealedPage,
  renderCell,
  onMovePage,
  size,
}: PageGridProps & { size: Size }): ReactNode {
  const styles = useStyles();
  const grid = createThumbnailGrid(size);
  const { columnCount, cellSize } = grid;
  const rows = useMemo(() => splitIntoBatches(pages, columnCount), [pages, columnCount]);
  const visibleRowCount = Math.ceil(size.height / cellSize.height);
  const maxOffset = Math.max(rows.length * cellSize.height - size.height, 0);
  const [initialRowIndex] = useState(() => {
    const offset = getRevealOffset(grid, revealedPage?.index ?? 0, 0) ?? 0;
    return Math.min(Math.round(offset / cellSize.height), Math.ceil(maxOffset / cellSize.height));
  });
  const listRef = useRef<FlatList<Page[]>>(null);
  const scrollOffset = useSharedValue(initialRowIndex * cellSize.height);

  function scrollToOffset(offset: number): void {
    listRef.current?.scrollToOffset({ offset: Math.min(Math.max(offset, 0), maxOffset), animated: false });
  }

  function revealPage(): void {
    const offset = revealedPage ? getRevealOffset(grid, revealedPage.index, scrollOffset.get()) : null;
    if (offset !== null) scrollToOffset(offset);
  }

  const handleRevealedPageChange = useEffectEvent(revealPage);
  useEffect(() => handleRevealedPageChange(), [revealedPage?.id]);

  const { gesture, drag, pointer } = usePageDrag({ pages, grid, scrollOffset, scrollToOffset, onMovePage });

  function renderRow(row: Page[]): ReactNode {
    return row.map((page) => (
      <View key={page.id} style={[cellSize, page.id === drag?.page.id && styles.dragSource]}>
        {renderCell(page, grid)}
        {page.index === drag?.dropIndex && page.id !== drag.page.id && (
          <View style={[styles.dropMarker, page.index < drag.page.index ? styles.markerBefore : styles.markerAfter]} />
        )}
      </View>
    ));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.fill}>
        {/* Not FlashList: a drop needs exact row offsets, which it only estimates for rows that it has not rendered. */}
        <FlatList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => String(getItemAt(row, 0).index)}
          getItemLayout={(_rows, index) => ({ index, length: cellSize.height, offset: index * cellSize.height })}
          initialScrollIndex={initialRowIndex}
          initialNumToRender={visibleRowCount}
          maxToRenderPerBatch={visibleRowCount}
          windowSize={WINDOW_SIZE}
          scrollEnabled={!drag}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
          renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
        />
        {drag && <DraggedPage page={drag.page} size={grid.thumbnailSize} pointer={pointer} />}
      </View>
    </GestureDetector>
  );
}

/** A virtualised grid of pages that fills its parent. */
export function PageGrid(props: PageGridProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.container}>
      {size !== null && size.width > 0 && <MeasuredPageGrid key={size.width} {...props} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A dragged page is drawn over the views beside the grid.
  container: { flex: 1, zIndex: 1 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  dragSource: { opacity: 0.3 },
  dropMarker: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xxl,
    width: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
  markerBefore: { left: 0 },
  markerAfter: { right: 0 },
}));
