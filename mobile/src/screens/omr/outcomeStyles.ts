import type { AppIconName } from '../../components/AppIcon';
import type { Outcome } from '../../domain/omr/grading';
import type { ColorName } from '../../theme/palettes';

export const OUTCOME_STYLES: Record<Outcome, { icon: AppIconName; color: ColorName }> = {
  correct: { icon: 'check', color: 'success' },
  incorrect: { icon: 'close', color: 'danger' },
  blank: { icon: 'minus', color: 'danger' },
  ungraded: { icon: 'help', color: 'tertiaryLabel' },
};
