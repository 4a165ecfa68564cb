import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { DocumentEditor } from './DocumentEditor';
import { DocumentStatus } from './DocumentStatus';
import { JumpOrigins } from './links/JumpOrigins';
import { usePaneController } from './pane/usePaneController';
import { useReaderStore } from './ReaderContext';
import type { DocumentPaneContent, PaneEntry } from './readerStore';
import { DocumentSearchBar } from './search/DocumentSearchBar';
import { PaneHeader } from './split/PaneHeader';
import { useDocumentTitle } from './useDocumentTitle';

interface DocumentPaneProps {
  entry: PaneEntry;
  content: DocumentPaneContent;
  /** The height of the system area that overlaps the pane's bottom edge, in dp. */
  bottomInset: number;
}

export function DocumentPane({
  entry,
  content: { documentId, initialPosition, search, omrSessionId },
  bottomInset,
}: DocumentPaneProps): ReactNode {
  const paneId = entry.id;
  const { t } = useTranslation();
  const { inputActivity } = useServices();
  const { updatePane, activatePane, openDialog, setSearch } = useReaderStore();
  const pane = usePaneController(documentId, { initialPosition, omrSessionId });
  const status = useStore(pane.documentStore, (state) => state.status);
  const title = useDocumentTitle(pane.documentStore);
  const fallbackTitle = status === 'loading' ? '' : t('reader.unavailableDocument');

  useLayoutEffect(() => updatePane(paneId, { controller: pane }), [updatePane, paneId, pane]);

  /** Observes a touch on any of the pane's buttons without claiming it. */
  function activateOnTouch(): boolean {
    // A touch during writing is the palm, which can rest on the pane beside the pen.
    if (inputActivity.isIdle()) activatePane(paneId);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={activateOnTouch} style={styles.pane}>
      <JumpOrigins backStack={entry.backStack} />
      <PaneHeader paneId={paneId} title={title || fallbackTitle} />
      {status === 'ready' && search && (
        <DocumentSearchBar
          pane={pane}
          documentId={documentId}
          search={search}
          onChange={(nextSearch) => setSearch(paneId, nextSearch)}
        />
      )}
      {status === 'ready' ? (
        <DocumentEditor key={documentId} entry={entry} pane={pane} bottomInset={bottomInset} />
      ) : (
        <DocumentStatus
          status={status}
          onRetry={pane.documentStore.loadDocument}
          onChooseDocument={() => openDialog({ kind: 'paneContent', paneId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
