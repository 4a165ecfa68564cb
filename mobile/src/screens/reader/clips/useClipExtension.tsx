import { useActiveToolId } from '../../../contexts/ToolProvider';
import type { PaneController } from '../pane/paneController';
import type { ToolExtension } from '../tools/toolExtension';
import { ClipOverlay } from './ClipOverlay';
import { useClipTool } from './useClipTool';

/** Adds the clip tool to a pane of the reader. */
export function useClipExtension(paneId: number, pane: PaneController): ToolExtension {
  const isActive = useActiveToolId() === 'clip';
  const { tools, selectionStore } = useClipTool(pane);
  return { tools, overlay: isActive && <ClipOverlay paneId={paneId} pane={pane} selectionStore={selectionStore} /> };
}
