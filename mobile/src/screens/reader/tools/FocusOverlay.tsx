import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Memo } from '../../../domain/entities/memo';
import { createMemoChange } from '../../../domain/tools/memoTool';
import { fitMemoHeight } from '../../../rendering/drawMemo';
import { pageFontsQuery } from '../../../stores/pageFontsQuery';
import type { PaneController } from '../pane/paneController';
import type { LiveLayer } from './liveLayer';
import { MemoEditor } from './memo/MemoEditor';
import { PasteMenu } from './selection/PasteMenu';
import { SelectionOverlay } from './selection/SelectionOverlay';
import { selectItems, type ToolFocus, type ToolFocusStore } from './toolFocus';

interface FocusOverlayProps {
  pane: PaneController;
  focusStore: ToolFocusStore;
  liveLayer: LiveLayer;
}

function FocusView({ focus, pane, focusStore, liveLayer }: FocusOverlayProps & { focus: ToolFocus }): ReactNode {
  const { data: fonts } = useQuery(pageFontsQuery);
  if (!fonts) return null;
  const { page } = focus;

  switch (focus.kind) {
    case 'selection':
      return (
        <SelectionOverlay
          pane={pane}
          focusStore={focusStore}
          liveLayer={liveLayer}
          fonts={fonts}
          page={page}
          itemIds={focus.itemIds}
        />
      );
    case 'pasteTarget':
      return <PasteMenu pane={pane} focusStore={focusStore} page={page} point={focus.point} />;
    case 'memoEditor': {
      const saveMemo = (memo: Memo): void => {
        const storedMemo = pane.getAnnotations(page.id).memos.find(({ id }) => id === memo.id);
        const change = createMemoChange(storedMemo, fitMemoHeight(memo, page, fonts));
        if (change) pane.documentStore.applyEdit(change);
      };
      const closeEditor = (): void => selectItems(focusStore, page, [focus.memo.id]);
      return <MemoEditor pane={pane} page={page} initialMemo={focus.memo} onSave={saveMemo} onClose={closeEditor} />;
    }
  }
}

/** Displays the selection, the paste button or the memo editor. */
export function FocusOverlay(props: FocusOverlayProps): ReactNode {
  const focus = useStore(props.focusStore, (state) => state.focus);
  return focus && <FocusView {...props} focus={focus} />;
}
