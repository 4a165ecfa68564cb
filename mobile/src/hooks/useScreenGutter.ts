import { spacing } from '../theme/tokens';
import { useIsCompact } from './useIsCompact';

/** Returns the horizontal padding of a screen's content, in dp. */
export function useScreenGutter(): number {
  return useIsCompact() ? spacing.lg : spacing.xxl;
}
