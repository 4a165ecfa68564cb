import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSetting } from '../../contexts/SettingsContext';
import { useReviewCounts } from '../../hooks/useReviewCounts';
import { PageIndicator } from './chrome/PageIndicator';
import { useClipExtension } from './clips/useClipExtension';
import { BackChip } from './links/BackChip';
import { JumpHighlight } from './links/JumpHighlight';
import { returnFromJump } from './links/linkJumps';
import { useLinkExtension } from './links/useLinkExtension';
import { AddPageButton } from './pages/AddPageButton';
import type { PaneController } from './pane/paneController';
import { ReaderPane } from './pane/ReaderPane';
import { useReaderStore } from './ReaderContext';
import { getPaneSearch, type PaneEntry } from './readerStore';
import { SearchMarks } from './search/SearchMarks';
import { useToolHost } from './tools/useToolHost';

interface DocumentEditorProps {
  entry: PaneEntry;
  pane: PaneController;
  bottomInset: number;
}

/** The pages of a loaded document, connected to the tools, with the controls that float over them. */
export function DocumentEditor({ entry, pane, bottomInset }: DocumentEditorProps): ReactNode {
  const readerStore = useReaderStore();
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const endsWithTemplate = useStore(pane.documentStore, (state) => state.pages.at(-1)?.source === 'template');
  const extensions = [useLinkExtension(entry.id, pane), useClipExtension(entry.id, pane)];
  const { overlay, ...toolProps } = useToolHost(pane, extensions);
  const reviewCounts = useReviewCounts(pane.documentStore.documentId);
  const search = getPaneSearch(entry);
  const jumpOrigin = entry.backStack.at(-1);

  return (
    <ReaderPane
      {...toolProps}
      pane={pane}
      layout={entry.layout}
      reviewCounts={reviewCounts}
      footer={endsWithTemplate && !isFocusMode && <AddPageButton pane={pane} />}
      onActivate={() => readerStore.activatePane(entry.id)}
    >
      {search && !isFocusMode && <SearchMarks pane={pane} search={search} />}
      {entry.highlightedRegion && <JumpHighlight paneId={entry.id} pane={pane} region={entry.highlightedRegion} />}
      {!isFocusMode && (
        <PageIndicator pane={pane} bottomInset={bottomInset}>
          {jumpOrigin && <BackChip origin={jumpOrigin} onPress={() => returnFromJump(readerStore, entry.id)} />}
        </PageIndicator>
      )}
      {overlay}
    </ReaderPane>
  );
}
