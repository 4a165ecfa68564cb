import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LoadFailure } from '../../components/LoadFailure';
import { StackScreenFrame } from '../../components/StackScreenFrame';
import { StatusMessage } from '../../components/StatusMessage';
import { ThumbnailRowSkeletons } from '../../components/ThumbnailRow';
import { createRequiredContext } from '../../contexts/createRequiredContext';
import { useServices } from '../../contexts/ServicesContext';
import { findOmrSession } from '../../db/repositories/omrSessionRepository';
import type { OmrSession } from '../../domain/entities/omrSession';
import type { SessionChange } from '../../domain/omr/sessionChanges';
import { useErrorToast } from '../../hooks/useErrorToast';
import { createOmrSessionStore, type OmrSessionStore } from '../../stores/omrSessionStore';

const [SessionContext, useSessionStore] = createRequiredContext<OmrSessionStore>('SessionContext');

export { useSessionStore };

/** Renders the calling component again only when the selected value changes. */
export function useSessionValue<Value>(selectValue: (session: OmrSession) => Value): Value {
  return useStore(useSessionStore(), (state) => selectValue(state.session));
}

export function useSession(): OmrSession {
  return useSessionValue((session) => session);
}

/** Returns a function that saves a change, and tells the user when that fails. */
export function useSessionChange(): (change: SessionChange) => void {
  const { applyChange } = useSessionStore();
  const showErrorToast = useErrorToast();
  return useCallback((change) => void applyChange(change).catch(showErrorToast), [applyChange, showErrorToast]);
}

function MissingSession(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreenFrame title={t('omr.sheet.title')}>
      <StatusMessage icon="file-hidden" {...t('omr.missing', { returnObjects: true })} />
    </StackScreenFrame>
  );
}

export function SessionStoreProvider({
  initialSession,
  children,
}: {
  initialSession: OmrSession;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const [store] = useState(() => createOmrSessionStore(services, initialSession));
  const isDeleted = useStore(store, (state) => state.isDeleted);
  useEffect(() => store.observeDatabase(), [store]);
  return isDeleted ? <MissingSession /> : <SessionContext value={store}>{children}</SessionContext>;
}

/** Loads a session for `children`, and fills the screen while it is loading, unreadable or deleted. */
export function SessionProvider({ sessionId, children }: { sessionId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  // Each screen reads its own first value, and its store follows the changes from there.
  const query = useQuery({
    queryKey: ['omrSession', sessionId, useId()],
    queryFn: () => findOmrSession(database, sessionId),
    gcTime: 0,
  });
  if (query.data === null) return <MissingSession />;
  if (query.data) {
    return (
      <SessionStoreProvider key={sessionId} initialSession={query.data}>
        {children}
      </SessionStoreProvider>
    );
  }
  return (
    <StackScreenFrame title={t('omr.sheet.title')}>
      {query.isError ? <LoadFailure onRetry={query.refetch} /> : <ThumbnailRowSkeletons />}
    </StackScreenFrame>
  );
}
