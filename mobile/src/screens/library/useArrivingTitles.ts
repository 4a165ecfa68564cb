import { useServices } from '../../contexts/ServicesContext';
import { listArrivingDocuments } from '../../db/repositories/remoteChangeRepository';
import { useIsBackupActive } from '../../hooks/useIsBackupActive';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** Returns the titles of the documents that backup has yet to download. */
export function useArrivingTitles(): string[] {
  const { database } = useServices();
  const isBackupActive = useIsBackupActive();
  const { data: documents = [] } = useLocalQuery({
    queryKey: ['arrivingDocuments'],
    queryFn: () => listArrivingDocuments(database),
    dependsOn: ['document', 'remoteChange'],
  });
  return isBackupActive ? documents.map((document) => document.title) : [];
}
