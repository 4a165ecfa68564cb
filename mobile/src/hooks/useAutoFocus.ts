import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

export const ANDROID_FOCUS_DELAY_MS = 200;

/**
 * Returns the props that focus a text input when it mounts. Android opens no keyboard for an input that takes the focus
 * before the window of its modal has it.
 */
export function useAutoFocus(isEnabled: boolean): { ref: RefObject<TextInput | null>; autoFocus: boolean } {
  const ref = useRef<TextInput>(null);
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setTimeout(() => ref.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref, autoFocus: isEnabled && !isDelayed };
}
