import type { ReactNode } from 'react';
import { ExportSheet } from '../export/ExportSheet';
import { LayoutMenu } from './chrome/LayoutMenu';
import { MoreMenu } from './chrome/MoreMenu';
import { RenameSheet } from './chrome/RenameSheet';
import { LectureFormSheet } from './lectures/LectureFormSheet';
import { LectureListSheet } from './lectures/LectureListSheet';
import { LinkMenu } from './links/LinkMenu';
import { LinkTargetFlow } from './links/LinkTargetFlow';
import { GoToPageSheet } from './pages/GoToPageSheet';
import { PageDialogs } from './pages/PageDialogs';
import type { PaneController } from './pane/paneController';
import { useReaderState, useReaderStore } from './ReaderContext';
import { PaneContentPicker } from './split/PaneContentPicker';

export function ReaderDialogs({ pane }: { pane: PaneController }): ReactNode {
  const { openDialog, closeDialog } = useReaderStore();
  const dialog = useReaderState((state) => state.dialog);
  const { documentStore } = pane;

  if (!dialog) return null;
  switch (dialog.kind) {
    case 'more':
      return <MoreMenu pane={pane} />;
    case 'layout':
      return <LayoutMenu />;
    case 'goToPage':
      return <GoToPageSheet pane={pane} onClose={closeDialog} />;
    case 'rename':
      return <RenameSheet documentStore={documentStore} onClose={closeDialog} />;
    case 'export':
      return <ExportSheet documentId={documentStore.documentId} onClose={closeDialog} />;
    case 'paneContent':
      return <PaneContentPicker paneId={dialog.paneId} />;
    case 'pageMenu':
    case 'addPage':
    case 'movePage':
    case 'merge':
      return <PageDialogs pane={pane} dialog={dialog} onClose={closeDialog} />;
    case 'linkTarget':
      return <LinkTargetFlow pane={pane} area={dialog.area} replacedLink={dialog.replacedLink} onClose={closeDialog} />;
    case 'linkMenu':
      return <LinkMenu pane={pane} link={dialog.link} onEditArea={dialog.onEditArea} />;
    case 'lectures':
      return <LectureListSheet documentId={documentStore.documentId} />;
    case 'lectureForm':
      return (
        <LectureFormSheet
          documentStore={documentStore}
          lecture={dialog.lecture}
          onClose={() => openDialog({ kind: 'lectures' })}
        />
      );
  }
}
