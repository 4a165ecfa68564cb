import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { ToolId, ToolOptions } from '../domain/tools/toolOptions';
import { createToolStore, type ToolStore } from '../stores/toolStore';
import { createRequiredContext } from './createRequiredContext';
import { useSetting, useSettingsStore } from './SettingsContext';

const [ToolContext, useToolStore] = createRequiredContext<ToolStore>('ToolContext');

export { useToolStore };

export function ToolProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createToolStore);
  return <ToolContext value={store}>{children}</ToolContext>;
}

export function useActiveToolId(): ToolId {
  return useStore(useToolStore(), (state) => state.activeToolId);
}

/** Returns the stored tool options, and a function that changes some of them. */
export function useToolOptions(): [ToolOptions, (changes: Partial<ToolOptions>) => void] {
  const settingsStore = useSettingsStore();
  return [
    useSetting((settings) => settings.toolOptions),
    (changes) => settingsStore.setState(({ toolOptions }) => ({ toolOptions: { ...toolOptions, ...changes } })),
  ];
}
