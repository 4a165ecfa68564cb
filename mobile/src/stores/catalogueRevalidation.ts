import { ApiError, isApiError } from '../api/apiError';
import { refreshCatalogue } from '../services/papers/catalogue';
import type { Services } from '../services/services';

export type RevalidationOutcome = 'current' | 'unreachable' | 'failed';

interface RevalidationQuery {
  queryKey: string[];
  queryFn(): Promise<RevalidationOutcome>;
  staleTime: number;
}

async function revalidateCatalogue(services: Services): Promise<RevalidationOutcome> {
  try {
    await refreshCatalogue(services);
    return 'current';
  } catch (error) {
    if (!(error instanceof ApiError)) services.reportError(error);
    return isApiError(error, 'timeout', 'unreachable') ? 'unreachable' : 'failed';
  }
}

/** Describes the query that updates the cached catalogue. Concurrent users of it share one request. */
export function createRevalidationQuery(services: Services): RevalidationQuery {
  return { queryKey: ['catalogueRevalidation'], queryFn: () => revalidateCatalogue(services), staleTime: 0 };
}
