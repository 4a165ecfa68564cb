import { renderHook } from '@testing-library/react-native';
import { Platform, type TextInput } from 'react-native';
import { ANDROID_FOCUS_DELAY_MS, useAutoFocus } from './useAutoFocus';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', true],
  ['android', false],
] as const)('sets autoFocus on %s to %s', (platformName, expectedAutoFocus) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  expect(renderHook(() => useAutoFocus(true)).result.current.autoFocus).toBe(expectedAutoFocus);
});

test('focuses the input after a delay on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const input: Partial<TextInput> = { focus: jest.fn() };
  renderHook(() => useAutoFocus(true)).result.current.ref.current = input as TextInput;

  jest.advanceTimersByTime(ANDROID_FOCUS_DELAY_MS);

  expect(input.focus).toHaveBeenCalled();
});
