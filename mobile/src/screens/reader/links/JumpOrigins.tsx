import type { ReactNode } from 'react';
import { useOpenDocument } from '../../../hooks/useOpenDocument';
import type { PaneEntry } from '../readerStore';

function OpenDocument({ documentId }: { documentId: string }): null {
  useOpenDocument(documentId);
  return null;
}

/** Keeps the documents of `backStack` open, so that their undo history survives the jumps. */
export function JumpOrigins({ backStack }: Pick<PaneEntry, 'backStack'>): ReactNode {
  const documentIds = new Set(backStack.map((origin) => origin.documentId));
  return [...documentIds].map((documentId) => <OpenDocument key={documentId} documentId={documentId} />);
}
