import { useMemo } from 'react';
import { useOpenDocument } from '../../../hooks/useOpenDocument';
import { createPaneController, type PaneController, type PaneOptions } from './paneController';

/** Opens a document for one `ReaderPane`. `initialPosition` is read once per document; use `scrollToPage` afterwards. */
export function usePaneController(
  documentId: string,
  { initialPosition, omrSessionId }: PaneOptions = {},
): PaneController {
  const documentStore = useOpenDocument(documentId);
  return useMemo(
    () => createPaneController(documentStore, { initialPosition, omrSessionId }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A later initialPosition must not reset the pane.
    [documentStore, omrSessionId],
  );
}
