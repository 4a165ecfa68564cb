import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import type { AppPlatform } from '../platform/appPlatform';
import { deletePartialRestore } from '../services/backup/deletePartialRestore';
import { createServices } from '../services/createServices';
import { deleteUnusedFiles } from '../services/deleteUnusedFiles';
import type { Services } from '../services/services';
import { createQueryClient } from '../stores/queryClient';
import { loadSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { fontAssets } from '../theme/typography';

/** The objects that exist once per launch. */
export interface AppRuntime {
  platform: AppPlatform;
  services: Services;
  settingsStore: SettingsStore;
  queryClient: QueryClient;
}

async function createAppRuntime(platform: AppPlatform): Promise<AppRuntime> {
  const [services, settingsStore] = await Promise.all([
    createServices(platform),
    loadSettingsStore(AsyncStorage),
    loadFonts({ ...fontAssets, ...MaterialCommunityIcons.font }),
  ]);
  platform.applyAppearance(settingsStore.getState().appearance);
  settingsStore.subscribe(({ appearance }, previousSettings) => {
    if (appearance !== previousSettings.appearance) platform.applyAppearance(appearance);
  });
  const isBackupActive = settingsStore.getState().backupOn && services.sessionStore.getState().session !== null;
  if (!isBackupActive) await deletePartialRestore(services).catch(services.reportError);
  await deleteUnusedFiles(services).catch(services.reportError);
  return { platform, services, settingsStore, queryClient: createQueryClient(services) };
}

/**
 * Android mounts the app again in the same process when it recreates the activity, such as for a new font size. A second
 * runtime would interleave transactions on the first one's connection, and delete the files of a running import.
 */
const runtimesByPlatform = new WeakMap<AppPlatform, Promise<AppRuntime>>();

/** Loads everything that the first screen needs, while the splash screen is visible. */
export async function loadAppRuntime(platform: AppPlatform): Promise<AppRuntime> {
  const runtimePromise = runtimesByPlatform.get(platform) ?? createAppRuntime(platform);
  runtimesByPlatform.set(platform, runtimePromise);
  try {
    return await runtimePromise;
  } catch (error) {
    runtimesByPlatform.delete(platform);
    throw error;
  }
}
