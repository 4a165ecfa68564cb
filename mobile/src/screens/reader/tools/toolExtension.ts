import type { ReactNode } from 'react';
import type { Tool } from '../../../domain/tools/tool';
import type { ToolId } from '../../../domain/tools/toolOptions';
import type { PanePointerEvent } from '../pane/panePointer';
import type { ToolFocusStore } from './toolFocus';

/** A state machine, and the handler of its result. */
export interface ToolBinding<Result = unknown> {
  tool: Tool<unknown, Result>;
  /** `event` is the pointer's up event. */
  onFinish(result: Result, event: PanePointerEvent, focusStore: ToolFocusStore): void;
}

export type ToolBindings = Partial<Record<ToolId, ToolBinding>>;

/** What a feature adds to a pane through `useToolHost`. */
export interface ToolExtension {
  tools?: ToolBindings;
  /** Receives a tap in read mode, and returns whether it handled it. */
  onTap?(event: PanePointerEvent): boolean;
  /** Views above the pages, or sheets. */
  overlay?: ReactNode;
}

/** Pairs `tool` with `onFinish`, and checks that their result types agree. */
export function bindTool<Result>(tool: Tool<unknown, Result>, onFinish: ToolBinding<Result>['onFinish']): ToolBinding {
  return { tool, onFinish };
}
