import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme/tokens';
import { useIsCompact } from './useIsCompact';

/** Returns the horizontal padding of a screen's content, in dp. It grows to centre content of `maxContentWidth`. */
export function useScreenGutter(maxContentWidth = Infinity): number {
  const minGutter = useIsCompact() ? spacing.lg : spacing.xxl;
  return Math.max(minGutter, (useWindowDimensions().width - maxContentWidth) / 2);
}
