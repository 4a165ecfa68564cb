import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { Queryable } from '../../db/database';
import type { AnnotationKind, AttachmentKind } from '../../domain/documentContent';
import type { DocumentEdit } from '../../domain/documentEdit';

/** Reads one kind of record for a whole document. Unlike `useLocalQuery`, it does not refetch after each stroke. */
export function useDocumentRecords<Item>(
  documentId: string,
  kind: AnnotationKind | AttachmentKind,
  listRecords: (database: Queryable, documentId: string) => Promise<Item[]>,
): UseQueryResult<Item[]> {
  const { database, events } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    function handleChange(change: { documentId: string }): void {
      if (change.documentId === documentId) void queryClient.invalidateQueries({ queryKey: [kind, documentId] });
    }
    function handleEdit(edit: DocumentEdit): void {
      if (edit.before[kind]?.length || edit.after[kind]?.length) handleChange(edit);
    }
    events.on('documentEdited', handleEdit);
    events.on('documentReplaced', handleChange);
    return () => {
      events.off('documentEdited', handleEdit);
      events.off('documentReplaced', handleChange);
    };
  }, [events, queryClient, documentId, kind]);

  // Changes are observed only while mounted, so the result is not kept afterwards.
  return useQuery({ queryKey: [kind, documentId], queryFn: () => listRecords(database, documentId), gcTime: 0 });
}
