import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the start of the current day, and renders again when the app returns to the foreground on a new day. */
export function useToday(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => startOfDay(clock.getTime()).getTime());
}
