import type { ColorName } from '../theme/palettes';
import type { AppIconName } from './AppIcon';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { icon: AppIconName; color: ColorName; containerColor: ColorName }> = {
  neutral: { icon: 'information-outline', color: 'secondaryLabel', containerColor: 'cardMuted' },
  success: { icon: 'check-circle-outline', color: 'success', containerColor: 'successContainer' },
  warning: { icon: 'alert-outline', color: 'warning', containerColor: 'warningContainer' },
  danger: { icon: 'alert-circle-outline', color: 'danger', containerColor: 'dangerContainer' },
};
