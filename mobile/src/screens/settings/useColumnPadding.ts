import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_COLUMN_WIDTH_DP, spacing } from '../../theme/tokens';

/** Returns the padding that centres a list's content in one column, while the whole width still scrolls. */
export function useColumnPadding(): ViewStyle {
  const { width } = useWindowDimensions();
  return { paddingVertical: spacing.lg, paddingHorizontal: Math.max(spacing.lg, (width - MAX_COLUMN_WIDTH_DP) / 2) };
}
