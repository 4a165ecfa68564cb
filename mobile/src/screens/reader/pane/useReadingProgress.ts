import { useLayoutEffect } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { recordDocumentVisit, saveReadingPosition } from '../../../services/documents/readingProgress';
import type { PaneController } from './paneController';

/** Saves the reading position when the document opens, whenever scrolling stops, and when the pane closes. */
export function useReadingProgress(pane: PaneController): void {
  const services = useServices();

  useLayoutEffect(() => {
    let hasRecordedOpening = false;

    function writePosition(write: typeof recordDocumentVisit): void {
      const position = pane.getReadingPosition();
      const { document } = pane.documentStore.getState();
      if (document && position) write(services, document.id, position).catch(services.reportError);
    }

    const unsubscribe = pane.store.subscribe((state, previousState) => {
      if (state.settledView === previousState.settledView) return;
      writePosition(hasRecordedOpening ? saveReadingPosition : recordDocumentVisit);
      hasRecordedOpening = true;
    });
    return () => {
      unsubscribe();
      writePosition(recordDocumentVisit);
    };
  }, [services, pane]);
}
