import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../../contexts/ServicesContext';
import type { ReadingPosition } from '../../../domain/entities/document';
import { saveReadingProgress } from '../../../services/documents/readingProgress';
import type { PaneController } from './paneController';

/** Saves the reading position when the document opens, whenever scrolling stops, and when the pane closes. */
export function useReadingProgress(pane: PaneController): void {
  const services = useServices();

  useEffect(() => {
    let savedPosition: ReadingPosition | null = null;

    function savePosition(): void {
      const position = pane.getReadingPosition();
      if (!position || shallow(position, savedPosition)) return;
      savedPosition = position;
      saveReadingProgress(services, pane.documentStore.documentId, position).catch(services.reportError);
    }

    savePosition();
    const unsubscribe = pane.store.subscribe((state, previousState) => {
      if (state.settledView !== previousState.settledView) savePosition();
    });
    return () => {
      unsubscribe();
      savePosition();
    };
  }, [services, pane]);
}
