import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import type { Document } from '../../domain/entities/document';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findLiveDocument } from '../../services/omr/sheetPaper';

/** Reads a document, or null when it is in Trash or deleted. */
export function useLiveDocument(documentId: string | null): UseQueryResult<Document | null> {
  const { database } = useServices();
  return useLocalQuery({
    queryKey: ['liveDocument', documentId],
    queryFn: () => findLiveDocument(database, documentId),
    dependsOn: ['document'],
  });
}
