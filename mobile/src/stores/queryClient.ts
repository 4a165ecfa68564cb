import { QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { RecordKind } from '../domain/recordKind';
import type { Services } from '../services/services';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn?: readonly RecordKind[] };
  }
}

/** Creates a client whose queries stay fresh until a record kind in their `meta.dependsOn` changes. */
export function createQueryClient({ events, reportError }: Pick<Services, 'events' | 'reportError'>): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportError(error) }),
    defaultOptions: {
      // The default network mode would pause local reads and writes while the device is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  events.on('recordsChanged', async (changedKinds) => {
    const filters: QueryFilters = {
      predicate: (query) => changedKinds.some((kind) => query.meta?.dependsOn?.includes(kind)),
    };
    // Invalidation alone reuses a first fetch that is in flight, and that fetch may predate the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  });

  return queryClient;
}
