import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError, isApiError } from '../../api/apiError';
import { useServices } from '../../contexts/ServicesContext';
import { listPaperCopies, type PaperCopy } from '../../db/repositories/paperCopyRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadCatalogue, refreshCatalogue } from '../../services/papers/catalogue';
import type { Services } from '../../services/services';

type RefreshOutcome = 'current' | 'unreachable' | 'failed';

export type CatalogueStatus = RefreshOutcome | 'refreshing' | 'signedOut' | 'offline';

export interface Catalogue {
  status: CatalogueStatus;
  /** The published and the downloaded papers; only the latter while nothing can be downloaded. */
  papers: PastPaper[];
  copiesByPaperId: ReadonlyMap<string, PaperCopy> | undefined;
  isReading: boolean;
  hasReadError: boolean;
  refresh(): Promise<unknown>;
}

async function attemptRefresh(services: Services): Promise<RefreshOutcome> {
  try {
    await refreshCatalogue(services);
    return 'current';
  } catch (error) {
    if (!(error instanceof ApiError)) services.reportError(error);
    return isApiError(error, 'timeout', 'unreachable') ? 'unreachable' : 'failed';
  }
}

/** Reads the cached catalogue, and revalidates it whenever the screen gains focus or the network returns. */
export function useCatalogue(): Catalogue {
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const records = useLocalQuery({
    queryKey: ['pastPapers'],
    queryFn: () => loadCatalogue(services),
    dependsOn: ['pastPaper'],
  });
  const copies = useLocalQuery({
    queryKey: ['paperCopies'],
    queryFn: () => listPaperCopies(services.database),
    dependsOn: ['document'],
  });
  const revalidation = useQuery({
    queryKey: ['catalogueRevalidation'],
    queryFn: () => attemptRefresh(services),
    enabled: isFocused && isOnline && account !== null,
    staleTime: 0,
  });

  function getStatus(): CatalogueStatus {
    if (!isOnline) return 'offline';
    if (account === null) return 'signedOut';
    return revalidation.isFetching ? 'refreshing' : (revalidation.data ?? 'refreshing');
  }

  const canDownload = isOnline && account !== null && revalidation.data !== 'unreachable';
  const papers = useMemo(() => {
    const copiesByPaperId = copies.data;
    if (!records.data || !copiesByPaperId) return [];
    return records.data.filter(
      ({ id, isPublished }) => (canDownload && isPublished) || copiesByPaperId.get(id)?.isInTrash === false,
    );
  }, [canDownload, copies.data, records.data]);

  return {
    status: getStatus(),
    papers,
    copiesByPaperId: copies.data,
    isReading: records.isFetching || copies.isPending,
    hasReadError: records.isError || copies.isError,
    refresh: () => Promise.all([records.refetch(), copies.refetch(), revalidation.isEnabled && revalidation.refetch()]),
  };
}
