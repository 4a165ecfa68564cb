import type { ReactNode } from 'react';
import { LayoutMenu } from './chrome/LayoutMenu';
import { MoreMenu } from './chrome/MoreMenu';
import { GoToPageSheet } from './pages/GoToPageSheet';
import type { PaneController } from './pane/paneController';
import { useReaderState, useReaderStore } from './ReaderContext';
import { PaneContentPicker } from './split/PaneContentPicker';

export function ReaderDialogs({ pane }: { pane: PaneController }): ReactNode {
  const { closeDialog } = useReaderStore();
  const dialog = useReaderState((state) => state.dialog);

  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'more':
      return <MoreMenu pane={pane} />;
    case 'layout':
      return <LayoutMenu />;
    case 'goToPage':
      return <GoToPageSheet pane={pane} onClose={closeDialog} />;
    case 'paneContent':
      return <PaneContentPicker paneId={dialog.paneId} />;
  }
}
