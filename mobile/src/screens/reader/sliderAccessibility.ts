import type { ViewProps } from 'react-native';

interface SliderDescription {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onStep(direction: 1 | -1): void;
}

/** Returns the props with which a screen reader adjusts a view that is otherwise dragged. The values are integers. */
export function createSliderProps({ label, value, minimum, maximum, onStep }: SliderDescription): ViewProps {
  return {
    accessible: true,
    // iOS sends increment and decrement only to the `adjustable` role.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuenow': value,
    'aria-valuemin': minimum,
    'aria-valuemax': maximum,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
