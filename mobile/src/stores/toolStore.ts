import { createStore, type StoreApi } from 'zustand';
import type { PageItems } from '../domain/tools/selectionEdits';
import type { ToolId } from '../domain/tools/toolOptions';

/** Shared by every pane until the app closes. Colours and widths are in the settings, which outlive it. */
export interface ToolState {
  activeToolId: ToolId;
  clipboard: PageItems | null;
}

export type ToolStore = StoreApi<ToolState>;

export function createToolStore(): ToolStore {
  return createStore<ToolState>(() => ({ activeToolId: 'pen', clipboard: null }));
}
