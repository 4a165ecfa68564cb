import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/appTheme';

const QUESTIONS = [
  { x: 76, y: 54, markedIndex: 2 },
  { x: 76, y: 86, markedIndex: 0 },
  { x: 76, y: 118, markedIndex: 3 },
  { x: 126, y: 54, markedIndex: 1 },
  { x: 126, y: 86, markedIndex: 2 },
];
const CHOICE_INDEXES = [0, 1, 2, 3];

/** A stack of two-column exam papers with a download badge. */
export function ExamIllustration(): ReactNode {
  const { colors } = useAppTheme();
  const sheet = { x: 64, y: 8, width: 112, height: 150, rx: 8, fill: colors.card, stroke: colors.divider };
  return (
    <View aria-hidden>
      <Svg width={240} height={176} strokeLinecap="round" strokeLinejoin="round">
        <Rect {...sheet} transform="rotate(-11 120 270)" />
        <Rect {...sheet} transform="rotate(11 120 270)" />
        <Rect {...sheet} stroke={colors.outline} />
        <Path d="M102 26h36" stroke={colors.label} strokeWidth={5} />
        <Path d="M76 41h88M120 41v104" stroke={colors.tertiaryLabel} />
        {QUESTIONS.map(({ x, y, markedIndex }) => (
          <G key={`${x},${y}`} transform={`translate(${x} ${y})`}>
            <Path d="M1 0h36M1 7h22" stroke={colors.divider} strokeWidth={3} />
            {CHOICE_INDEXES.map((index) => (
              <Circle
                key={index}
                cx={3 + index * 10}
                cy={17}
                r={2.8}
                stroke={colors.tertiaryLabel}
                fill={index === markedIndex ? colors.label : 'none'}
              />
            ))}
          </G>
        ))}
        <Circle cx={170} cy={146} r={22} fill={colors.primary} stroke={colors.onPrimary} />
        <Path d="M170 136v13m-6-6 6 6 6-6M162 155h16" stroke={colors.onPrimary} strokeWidth={2.2} fill="none" />
      </Svg>
    </View>
  );
}
