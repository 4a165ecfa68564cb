import { useWindowDimensions } from 'react-native';
import { useIsCompact } from '../../../hooks/useIsCompact';

/** The width that every action and every tool need in one row. */
const SINGLE_ROW_MIN_WIDTH_DP = 1080;

/** A lower window, such as a phone in landscape, cannot spare a second row. */
const TWO_ROW_MIN_HEIGHT_DP = 500;

export interface TopBarLayout {
  /** Whether the bar holds only the most used actions, and the More menu the rest. */
  isCondensed: boolean;
  toolPosition: 'firstRow' | 'secondRow' | 'bottomBar';
}

export function useTopBarLayout(): TopBarLayout {
  const { width, height } = useWindowDimensions();
  if (useIsCompact()) return { isCondensed: true, toolPosition: 'bottomBar' };
  if (width >= SINGLE_ROW_MIN_WIDTH_DP) return { isCondensed: false, toolPosition: 'firstRow' };
  if (height < TWO_ROW_MIN_HEIGHT_DP) return { isCondensed: true, toolPosition: 'firstRow' };
  return { isCondensed: false, toolPosition: 'secondRow' };
}
