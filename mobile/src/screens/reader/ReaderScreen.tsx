import { type ReactNode, useState } from 'react';
import { useSettingsStore } from '../../contexts/SettingsContext';
import type { PageLayout } from '../../domain/settings';
import type { StackRoutes, StackScreenProps } from '../routes';
import { ReaderContext } from './ReaderContext';
import { ReaderLayout } from './ReaderLayout';
import { createReaderStore, type ReaderStore } from './readerStore';

type ReaderParams = StackRoutes['Reader'];

function createStoreForRoute(
  { documentId, pageId, offsetY = 0, secondDocumentId, searchText, omrSessionId }: ReaderParams,
  defaultLayout: PageLayout,
): ReaderStore {
  const initialPosition = pageId === undefined ? undefined : { pageId, offsetY };
  const search = searchText ? { text: searchText, currentMatch: pageId ? { pageId, matchIndex: 0 } : null } : null;
  const store = createReaderStore(
    { kind: 'document', documentId, initialPosition, search, omrSessionId },
    defaultLayout,
  );
  if (secondDocumentId) store.openInOtherPane({ kind: 'document', documentId: secondDocumentId });
  return store;
}

function RouteReader({ params }: { params: ReaderParams }): ReactNode {
  const settingsStore = useSettingsStore();
  const [store] = useState(() => createStoreForRoute(params, settingsStore.getState().defaultLayout));
  return (
    <ReaderContext value={store}>
      <ReaderLayout />
    </ReaderContext>
  );
}

export function ReaderScreen({ route: { params } }: StackScreenProps<'Reader'>): ReactNode {
  // Navigating to a reader that is already displayed changes only its parameters.
  return <RouteReader key={JSON.stringify(params)} params={params} />;
}
