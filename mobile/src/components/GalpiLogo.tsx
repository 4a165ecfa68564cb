import type { ReactNode } from 'react';
import Svg, { Polygon, Rect } from 'react-native-svg';
import { useAppTheme } from '../theme/appTheme';

export function GalpiLogo({ size }: { size: number }): ReactNode {
  const { colors, isDark } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={27} fill={isDark ? colors.cardMuted : colors.onPrimary} />
      <Polygon points="32,22 68,22 68,78 50,64.5 32,78" fill={colors.primary} />
    </Svg>
  );
}
