import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { type Settings, settingsSchema } from '../domain/settings';

export type SettingsStore = StoreApi<Settings>;

/** Loads the settings from `storage`. Every later `setState` is written back to it. */
export async function loadSettingsStore(storage: StateStorage): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => settingsSchema.parse({}), {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      merge: (storedSettings) => settingsSchema.parse(storedSettings ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
