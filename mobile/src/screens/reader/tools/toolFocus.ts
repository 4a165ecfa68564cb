import type { StoreApi } from 'zustand';
import type { Memo } from '../../../domain/entities/memo';
import type { Page } from '../../../domain/entities/page';
import type { Point } from '../../../domain/geometry';

/** What the user is working on in a pane between gestures. */
export type ToolFocus =
  | { kind: 'selection'; page: Page; itemIds: readonly string[] }
  | { kind: 'pasteTarget'; page: Page; point: Point }
  | { kind: 'memoEditor'; page: Page; memo: Memo };

export type ToolFocusStore = StoreApi<{ focus: ToolFocus | null }>;

export function selectItems(focusStore: ToolFocusStore, page: Page, itemIds: readonly string[]): void {
  focusStore.setState({ focus: { kind: 'selection', page, itemIds } });
}

export function openMemoEditor(focusStore: ToolFocusStore, page: Page, memo: Memo): void {
  focusStore.setState({ focus: { kind: 'memoEditor', page, memo } });
}

export function clearFocus(focusStore: ToolFocusStore): void {
  focusStore.setState({ focus: null });
}
