import { renderHook } from '@testing-library/react-native';
import { type LayoutChangeEvent, type ScrollView, TextInput } from 'react-native';
import { spacing } from '../theme/tokens';
import { useFocusedInputReveal } from './useFocusedInputReveal';

const INPUT_HEIGHT_DP = 40;
const VIEWPORT_HEIGHT_DP = 200;

/** Returns the scroll view's `scrollTo` mock. */
function shrinkScrollView(inputTop: number) {
  const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 100, INPUT_HEIGHT_DP) } as TextInput;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollView: Partial<ScrollView> = { getNativeScrollRef: jest.fn().mockReturnValue({}), scrollTo: jest.fn() };
  const { ref, onLayout } = renderHook(useFocusedInputReveal).result.current;
  ref.current = scrollView as ScrollView;
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT_DP } } } as LayoutChangeEvent);
  return scrollView.scrollTo;
}

test('scrolls to a focused input that is below the viewport', () => {
  expect(shrinkScrollView(460)).toHaveBeenCalledWith({ y: 300 + spacing.lg, animated: false });
});

test('does not scroll when the focused input is visible', () => {
  expect(shrinkScrollView(100)).not.toHaveBeenCalled();
});
