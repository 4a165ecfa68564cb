import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { listChoices } from '../../domain/omr/sheetFormat';
import { useAppTheme } from '../../theme/appTheme';
import { omrCardColors } from '../../theme/omrCardColors';

const MARKED_CHOICES = [3, 1, 4, null];

export function CardIllustration(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={168} height={168} viewBox="0 0 168 168">
      <Rect x={28} y={18} width={120} height={136} rx={12} fill={colors.primary} transform="rotate(7 84 84)" />
      <G transform="rotate(-4 84 84)" stroke={omrCardColors.print} strokeWidth={1.5}>
        <Rect x={22} y={16} width={120} height={136} rx={12} fill={omrCardColors.paper} />
        {MARKED_CHOICES.map((markedChoice, rowIndex) =>
          listChoices(4).map((choice) => (
            <Rect
              key={`${rowIndex}-${choice}`}
              x={15 + choice * 24}
              y={31 + rowIndex * 28}
              width={14}
              height={21}
              rx={7}
              fill={choice === markedChoice ? omrCardColors.mark : 'none'}
              stroke={choice === markedChoice ? omrCardColors.mark : omrCardColors.print}
            />
          )),
        )}
      </G>
    </Svg>
  );
}
