import { z } from 'zod';
import { idSchema, timestampSchema } from '../entities/fields';

/** Increment it when older apps would misread, or drop part of, a record that this app writes. */
export const MANIFEST_VERSION = 1;

export const CHUNK_SIZE_BYTES = 4 * 1024 * 1024;

/** In the order in which they are synchronised. */
export const BACKUP_KINDS = ['folder', 'document', 'omrSession', 'reviewRating'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

export interface RecordKey {
  kind: BackupKind;
  recordId: string;
}

export const manifestSchema = z.object({
  version: z.number().int().positive(),
  /** Ordered chunk hashes by name: `structure`, `pages/<page id>` for each annotated page, and each file's path. */
  entries: z.record(z.string(), z.array(z.string().regex(/^[0-9a-f]{64}$/))),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = { version: MANIFEST_VERSION, entries: {} };

export const STRUCTURE_ENTRY_NAME = 'structure';

export function getPageEntryName(pageId: string): string {
  return `pages/${pageId}`;
}

export function getEntryHashes({ entries }: Manifest, entryName: string): string[] {
  const hashes = entries[entryName];
  if (!hashes) throw new Error(`the manifest has no entry named ${entryName}`);
  return hashes;
}

export const recordContentSchema = z.object({
  updatedAt: timestampSchema,
  /** Null for a permanently deleted record. */
  metadata: z.record(z.string(), z.unknown()).nullable(),
  manifest: manifestSchema,
});

export type RecordContent = z.infer<typeof recordContentSchema>;

/** Returns whether the record is permanently deleted or in Trash. */
export function isDeletion({ metadata }: RecordContent): boolean {
  return metadata === null || typeof metadata.deletedAt === 'number';
}

/** A record as the server lists it. A newer app can add kinds, which this one stores and leaves alone. */
export const remoteRecordSchema = recordContentSchema.extend({
  kind: z.string(),
  id: idSchema,
  revision: z.number().int(),
});

export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

/**
 * A commit that is stored before it is sent, and repeated unchanged until the server answers it. One that lost a
 * conflict stays stored until the winner or the next commit replaces it.
 */
export interface PendingMutation {
  mutationId: string;
  baseRevision: number;
  /** The losing commit that `content` was edited from. The server moves that commit's conflict copy to Trash. */
  supersededMutationId?: string;
  /** The local version that `content` was read at. */
  localVersion: number;
  content: RecordContent;
}
