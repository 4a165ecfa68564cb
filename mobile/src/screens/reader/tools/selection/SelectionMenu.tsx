import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/IconButton';
import { showToast } from '../../../../components/ToastHost';
import { useToolStore } from '../../../../contexts/ToolProvider';
import type { Rect } from '../../../../domain/geometry';
import { findOnlyMemo } from '../../../../domain/tools/selection';
import { findRecolorTool, type PageItems, recolorItems } from '../../../../domain/tools/selectionEdits';
import type { PaneController } from '../../pane/paneController';
import { InkPalette } from '../InkPalette';
import { clearFocus, openMemoEditor, type ToolFocusStore } from '../toolFocus';
import { AnchoredBar } from './AnchoredBar';
import { usePasteItems } from './usePasteItems';

const DUPLICATE_OFFSET_PT = 14;

interface SelectionMenuProps {
  pane: PaneController;
  focusStore: ToolFocusStore;
  selection: PageItems;
  bounds: Rect;
}

export function SelectionMenu({ pane, focusStore, selection, bounds }: SelectionMenuProps): ReactNode {
  const { t } = useTranslation();
  const toolStore = useToolStore();
  const pasteItems = usePasteItems(pane, focusStore);
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const { page, items } = selection;
  const recolorTool = findRecolorTool(items);
  const memo = findOnlyMemo(items);

  function copySelection(): void {
    toolStore.setState({ clipboard: selection });
    clearFocus(focusStore);
    showToast({ message: t('tools.selection.pasteHint') });
  }

  function deleteSelection(): void {
    pane.documentStore.applyEdit({ before: items, after: {} });
  }

  function cutSelection(): void {
    copySelection();
    deleteSelection();
  }

  function duplicateSelection(): void {
    const { x, y, w, h } = bounds;
    pasteItems(selection, page, { x: x + w / 2 + DUPLICATE_OFFSET_PT, y: y + h / 2 + DUPLICATE_OFFSET_PT });
  }

  function recolorSelection(color: string): void {
    pane.documentStore.applyEdit({ before: items, after: recolorItems(items, color) });
    setIsPaletteOpen(false);
  }

  return (
    <AnchoredBar pane={pane} anchor={{ page, bounds }} label={t('tools.selection.actions')}>
      {isPaletteOpen && recolorTool ? (
        <InkPalette toolId={recolorTool} onSelect={recolorSelection} />
      ) : (
        <>
          {memo && (
            <IconButton
              icon="pencil-outline"
              label={t('tools.memo.edit')}
              onPress={() => openMemoEditor(focusStore, page, memo)}
            />
          )}
          {recolorTool && (
            <IconButton icon="palette-outline" label={t('tools.color')} onPress={() => setIsPaletteOpen(true)} />
          )}
          <IconButton icon="content-cut" label={t('tools.selection.cut')} onPress={cutSelection} />
          <IconButton icon="content-copy" label={t('tools.selection.copy')} onPress={copySelection} />
          <IconButton
            icon="plus-box-multiple-outline"
            label={t('tools.selection.duplicate')}
            onPress={duplicateSelection}
          />
          <IconButton icon="trash-can-outline" variant="danger" label={t('common.delete')} onPress={deleteSelection} />
        </>
      )}
    </AnchoredBar>
  );
}
