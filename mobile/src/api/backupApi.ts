import { z } from 'zod';
import { type PendingMutation, type RecordKey, remoteRecordSchema } from '../domain/backup/backupRecord';
import type { ApiClient } from './apiClient';
import type { components } from './schema';

/** Enough for a 4 MiB chunk at 200 kbit/s, the speed of a throttled mobile plan. */
const CHUNK_TIMEOUT_MS = 180_000;

export const RECORD_PATHS = {
  folder: '/backup/folders/{id}',
  document: '/backup/documents/{id}',
  omrSession: '/backup/omr-sessions/{id}',
  reviewRating: '/backup/review-ratings/{id}',
} as const;

const changePageSchema = z.object({
  syncEpoch: z.string(),
  records: z.array(remoteRecordSchema),
  hasMore: z.boolean(),
  usedBytes: z.number(),
  quotaBytes: z.number(),
});

export type ChangePage = z.infer<typeof changePageSchema>;

export interface BackupApi {
  listChanges(since: number, syncEpoch: string | null): Promise<ChangePage>;
  findMissingHashes(hashes: string[]): Promise<string[]>;
  uploadChunk(sha256: string, bytes: Uint8Array): Promise<void>;
  downloadChunk(sha256: string): Promise<Uint8Array>;
  commitRecord(
    key: RecordKey,
    syncEpoch: string,
    mutation: PendingMutation,
  ): Promise<components['schemas']['BackupCommitResult']>;
}

export function createBackupApi({ sendRequest }: ApiClient, signal: AbortSignal): BackupApi {
  const chunkOptions = { signal, timeoutMs: CHUNK_TIMEOUT_MS };
  return {
    async listChanges(since, syncEpoch) {
      const query = { since, syncEpoch: syncEpoch ?? undefined };
      const { data } = await sendRequest((api) => api.GET('/backup/changes', { params: { query } }), { signal });
      return changePageSchema.parse(data);
    },
    async findMissingHashes(hashes) {
      const { data } = await sendRequest((api) => api.POST('/backup/chunks/missing', { body: { hashes } }), { signal });
      return data.hashes;
    },
    async uploadChunk(sha256, bytes) {
      const request = {
        params: { path: { sha256 } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // The generated type of a binary body is string, so the serializer supplies the bytes.
        body: sha256,
        bodySerializer: () => bytes,
      };
      await sendRequest((api) => api.PUT('/backup/chunks/{sha256}', request), chunkOptions);
    },
    async downloadChunk(sha256) {
      const request = { params: { path: { sha256 } }, parseAs: 'arrayBuffer' } as const;
      const { data } = await sendRequest((api) => api.GET('/backup/chunks/{sha256}', request), chunkOptions);
      return new Uint8Array(data);
    },
    async commitRecord({ kind, recordId }, syncEpoch, { mutationId, supersededMutationId, baseRevision, content }) {
      const body = { syncEpoch, mutationId, supersededMutationId, baseRevision, ...content };
      const request = { params: { path: { id: recordId } }, body };
      const { data } = await sendRequest((api) => api.PUT(RECORD_PATHS[kind], request), { signal });
      return data;
    },
  };
}
