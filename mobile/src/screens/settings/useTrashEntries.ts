import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { TrashEntry } from '../../domain/library/trashEntries';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listTrashEntries } from '../../services/library/trash';

export function useTrashEntries(): UseQueryResult<TrashEntry[]> {
  const { database } = useServices();
  return useLocalQuery({
    queryKey: ['trashEntries'],
    queryFn: () => listTrashEntries(database),
    dependsOn: ['folder', 'document'],
  });
}
