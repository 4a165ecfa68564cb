import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palettes';

export type AppIconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
  name: AppIconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function AppIcon({ name, size = 22, color = 'label' }: AppIconProps): ReactNode {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
