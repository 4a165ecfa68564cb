import { QUICK_COLOR_INDEXES, type ToolId } from '../../../../domain/tools/toolOptions';

/** The tools that stay in a narrow bar, most important first. */
const TOOL_PRIORITY: readonly ToolId[] = [
  'read',
  'pen',
  'highlighter',
  'eraser',
  'clip',
  'link',
  'lasso',
  'memo',
  'mask',
];

export interface ToolbarLayout {
  visibleToolIds: readonly ToolId[];
  overflowToolIds: readonly ToolId[];
  showsAllQuickColors: boolean;
}

/** Fits `toolIds` and the colours into `slotCount` buttons. The active tool is always visible. */
export function layOutToolbar(toolIds: readonly ToolId[], activeToolId: ToolId, slotCount: number): ToolbarLayout {
  // One slot holds the current colour, and one more opens the overflow menu when there is one.
  const visibleCount = toolIds.length < slotCount ? toolIds.length : Math.max(1, slotCount - 2);
  const keptToolIds = [...new Set([activeToolId, ...TOOL_PRIORITY])]
    .filter((toolId) => toolIds.includes(toolId))
    .slice(0, visibleCount);
  return {
    visibleToolIds: toolIds.filter((toolId) => keptToolIds.includes(toolId)),
    overflowToolIds: toolIds.filter((toolId) => !keptToolIds.includes(toolId)),
    showsAllQuickColors: toolIds.length + QUICK_COLOR_INDEXES.length <= slotCount,
  };
}
