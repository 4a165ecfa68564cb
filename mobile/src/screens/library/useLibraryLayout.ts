import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../domain/geometry';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useScreenGutter } from '../../hooks/useScreenGutter';

export const SIDEBAR_WIDTH_DP = 252;

const MIN_TILE_WIDTH_DP = 136;
const MIN_COLUMN_COUNT = 2;
const MIN_WIDE_CONTENT_WIDTH_DP = 720;

export interface LibraryLayout {
  hasSidebar: boolean;
  /** Whether the search field fits in the heading row. */
  isWide: boolean;
  /** The padding of the content, and the gap between its columns. */
  gutter: number;
  columnCount: number;
  thumbnailSize: Size;
}

/** Derives the layout from the window, so that the first frame needs no measurement. */
export function useLibraryLayout(): LibraryLayout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gutter = useScreenGutter();
  const hasSidebar = !useIsCompact();
  const contentWidth = width - insets.left - insets.right - (hasSidebar ? SIDEBAR_WIDTH_DP : 0) - 2 * gutter;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor((contentWidth + gutter) / (MIN_TILE_WIDTH_DP + gutter)));
  const tileWidth = Math.floor((contentWidth + gutter) / columnCount - gutter);
  return {
    hasSidebar,
    isWide: contentWidth >= MIN_WIDE_CONTENT_WIDTH_DP,
    gutter,
    columnCount,
    thumbnailSize: { width: tileWidth, height: Math.ceil(tileWidth * Math.SQRT2) },
  };
}
