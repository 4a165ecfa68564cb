import { useWindowDimensions } from 'react-native';
import { COMPACT_WIDTH_LIMIT_DP } from '../theme/tokens';

/** Returns whether the window is narrow enough to need the phone layout. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH_LIMIT_DP;
}
