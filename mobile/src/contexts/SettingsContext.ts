import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import type { SettingsStore } from '../stores/settingsStore';
import { createRequiredContext } from './createRequiredContext';

export const [SettingsContext, useSettingsStore] = createRequiredContext<SettingsStore>('SettingsContext');

export function useSetting<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useSettingsStore(), selectValue);
}
