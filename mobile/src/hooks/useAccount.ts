import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import type { Account } from '../domain/account/session';

/** Returns the signed-in account, or null for a guest. */
export function useAccount(): Account | null {
  return useStore(useServices().sessionStore, ({ session }) => session?.account ?? null);
}
