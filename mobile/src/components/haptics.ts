import { selectionAsync } from 'expo-haptics';

/** Plays a light tick on devices that can vibrate. */
export function playHapticTick(): void {
  selectionAsync().catch(console.warn);
}
