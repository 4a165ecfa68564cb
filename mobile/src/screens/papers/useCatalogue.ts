import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { listPaperCopies, type PaperCopy } from '../../db/repositories/paperCopyRepository';
import type { PastPaper } from '../../domain/entities/pastPaper';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { loadCatalogue } from '../../services/papers/catalogue';
import { createRevalidationQuery, type RevalidationOutcome } from '../../stores/catalogueRevalidation';

export type CatalogueStatus = RevalidationOutcome | 'refreshing' | 'signedOut' | 'offline';

export interface Catalogue {
  status: CatalogueStatus;
  /** The published and the downloaded papers; only the latter while nothing can be downloaded. */
  papers: PastPaper[];
  copiesByPaperId: ReadonlyMap<string, PaperCopy> | undefined;
  isReading: boolean;
  hasReadError: boolean;
  refresh(): Promise<unknown>;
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
    ...createRevalidationQuery(services),
    enabled: isFocused && isOnline && account !== null,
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
