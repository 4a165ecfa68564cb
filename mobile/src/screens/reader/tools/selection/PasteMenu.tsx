import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToolStore } from '../../../../contexts/ToolProvider';
import type { Page } from '../../../../domain/entities/page';
import type { Point } from '../../../../domain/geometry';
import type { PaneController } from '../../pane/paneController';
import { FloatingBarButton } from '../FloatingBar';
import type { ToolFocusStore } from '../toolFocus';
import { AnchoredBar } from './AnchoredBar';
import { usePasteItems } from './usePasteItems';

interface PasteMenuProps {
  pane: PaneController;
  focusStore: ToolFocusStore;
  page: Page;
  point: Point;
}

export function PasteMenu({ pane, focusStore, page, point }: PasteMenuProps): ReactNode {
  const { t } = useTranslation();
  const clipboard = useStore(useToolStore(), (state) => state.clipboard);
  const pasteItems = usePasteItems(pane, focusStore);
  if (!clipboard) return null;
  const label = t('tools.selection.paste');
  return (
    <AnchoredBar pane={pane} anchor={{ page, bounds: { ...point, w: 0, h: 0 } }} label={label}>
      <FloatingBarButton icon="content-paste" label={label} onPress={() => pasteItems(clipboard, page, point)} />
    </AnchoredBar>
  );
}
