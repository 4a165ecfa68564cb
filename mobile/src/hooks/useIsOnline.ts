import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivityStore, ({ isOnline }) => isOnline);
}
