import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PendingMutation } from '@galpi/mobile/src/domain/backup/backupRecord';
import type { Schemas } from './responses';

type BackupRecord = Schemas['BackupRecord'];
type RecordVersion = Omit<BackupRecord, 'revision'>;
type CommitFields = Pick<PendingMutation, 'baseRevision' | 'mutationId' | 'supersededMutationId'>;

export interface AccountBackup {
  syncEpoch: string;
  revision: number;
  chunksByHash: Map<string, Uint8Array>;
  recordsByKey: Map<string, BackupRecord>;
  resultsByMutationId: Map<string, Schemas['BackupCommitResult']>;
}

export function createAccountBackup(): AccountBackup {
  return {
    syncEpoch: randomUUID(),
    revision: 0,
    chunksByHash: new Map(),
    recordsByKey: new Map(),
    resultsByMutationId: new Map(),
  };
}

export function saveVersion(backup: AccountBackup, version: RecordVersion): number {
  backup.revision += 1;
  backup.recordsByKey.set(`${version.kind}/${version.id}`, { ...version, revision: backup.revision });
  return backup.revision;
}

function createsFolderCycle(backup: AccountBackup, { kind, id, metadata }: RecordVersion): boolean {
  let ancestorId = kind === 'folder' ? metadata?.parentId : null;
  while (ancestorId && ancestorId !== id)
    ancestorId = backup.recordsByKey.get(`folder/${ancestorId}`)?.metadata?.parentId;
  return ancestorId === id;
}

function rankVersion({ metadata, updatedAt }: RecordVersion): number[] {
  return [Number(metadata !== null), Number(!metadata?.deletedAt), Number(metadata?.submittedBy === 'user'), updatedAt];
}

function isOutranked(version: RecordVersion, otherVersion: RecordVersion): boolean {
  const otherRank = rankVersion(otherVersion);
  const differences = rankVersion(version).map((value, index) => value - (otherRank[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

/** `conflictMutationId` is the commit that sent `loser`. The app omits it when it commits an edit of the copy. */
function saveConflictCopy(
  backup: AccountBackup,
  winner: RecordVersion,
  loser: RecordVersion,
  conflictMutationId?: string,
): void {
  if (loser.kind !== 'document' || !loser.metadata || isDeepStrictEqual(loser.manifest, winner.manifest)) return;
  const title = `${loser.metadata.title} (conflict copy)`;
  const metadata = { ...loser.metadata, title, conflictSourceId: loser.id, conflictMutationId, sourcePaperId: null };
  saveVersion(backup, { ...loser, id: randomUUID(), metadata });
}

function trashConflictCopy(backup: AccountBackup, sourceId: string, mutationId: string, deletedAt: number): void {
  const copy = [...backup.recordsByKey.values()].find(
    ({ metadata }) => metadata?.conflictSourceId === sourceId && metadata.conflictMutationId === mutationId,
  );
  if (copy) saveVersion(backup, { ...copy, updatedAt: deletedAt, metadata: { ...copy.metadata, deletedAt } });
}

/** Applies the commit rules of docs/backup.md. */
export function commitVersion(
  backup: AccountBackup,
  version: RecordVersion,
  { baseRevision, mutationId, supersededMutationId }: CommitFields,
  serverTime: number,
): Schemas['BackupCommitResult'] {
  if (supersededMutationId) trashConflictCopy(backup, version.id, supersededMutationId, serverTime);
  const stored = backup.recordsByKey.get(`${version.kind}/${version.id}`);
  if (
    stored &&
    isDeepStrictEqual([{ ...stored.metadata }, stored.manifest], [{ ...version.metadata }, version.manifest])
  ) {
    return { isApplied: true, revision: stored.revision };
  }
  if (createsFolderCycle(backup, version)) {
    const acceptedVersion = stored ?? { ...version, metadata: { ...version.metadata, parentId: null } };
    return { isApplied: false, revision: saveVersion(backup, acceptedVersion) };
  }
  if (stored && stored.revision !== baseRevision) {
    if (isOutranked(version, stored)) {
      saveConflictCopy(backup, stored, version, mutationId);
      return { isApplied: false, revision: stored.revision };
    }
    saveConflictCopy(backup, version, stored);
  }
  return { isApplied: true, revision: saveVersion(backup, version) };
}
