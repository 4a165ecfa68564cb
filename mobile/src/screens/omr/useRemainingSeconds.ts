import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const POLL_INTERVAL_MS = 250;

export const WARNING_THRESHOLD_SEC = 5 * 60;

/** Returns the whole seconds until `deadline`. It reads the clock, so it stays right after the app was suspended. */
export function useRemainingSeconds(deadline: number): number {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const interval = isFocused ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isFocused],
  );
  return useSyncExternalStore(subscribeToClock, () => Math.max(0, Math.ceil((deadline - clock.getTime()) / 1000)));
}
