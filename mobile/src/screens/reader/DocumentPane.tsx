import { type ReactNode, useCallback, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useSetting } from '../../contexts/SettingsContext';
import { PageIndicator } from './chrome/PageIndicator';
import { DocumentStatus } from './DocumentStatus';
import { ReaderPane } from './pane/ReaderPane';
import { usePaneController } from './pane/usePaneController';
import { useReaderStore } from './ReaderContext';
import type { DocumentPaneContent, PaneEntry } from './readerStore';
import { PaneHeader } from './split/PaneHeader';
import { useDocumentTitle } from './useDocumentTitle';

interface DocumentPaneProps {
  entry: PaneEntry;
  content: DocumentPaneContent;
  /** The height of the system area that overlaps the pane's bottom edge, in dp. */
  bottomInset: number;
}

export function DocumentPane({ entry, content, bottomInset }: DocumentPaneProps): ReactNode {
  const paneId = entry.id;
  const { updatePane, activatePane, openDialog } = useReaderStore();
  const pane = usePaneController(content.documentId, { initialPosition: content.initialPosition });
  const status = useStore(pane.documentStore, (state) => state.status);
  const title = useDocumentTitle(pane.documentStore);
  const isFocusMode = useSetting((settings) => settings.focusMode);
  const handleActivate = useCallback(() => activatePane(paneId), [activatePane, paneId]);

  useLayoutEffect(() => updatePane(paneId, { controller: pane }), [updatePane, paneId, pane]);

  return (
    <>
      <PaneHeader paneId={paneId} title={title} />
      {status === 'ready' ? (
        <ReaderPane key={content.documentId} pane={pane} layout={entry.layout} onActivate={handleActivate} />
      ) : (
        <DocumentStatus
          status={status}
          onRetry={pane.documentStore.loadDocument}
          onChooseDocument={() => openDialog({ kind: 'paneContent', paneId })}
        />
      )}
      {status === 'ready' && !isFocusMode && <PageIndicator pane={pane} bottomInset={bottomInset} />}
    </>
  );
}
