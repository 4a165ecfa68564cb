import { createHash } from 'node:crypto';
import { RECORD_PATHS } from '@galpi/mobile/src/api/backupApi';
import { BACKUP_KINDS, CHUNK_SIZE_BYTES, recordContentSchema } from '@galpi/mobile/src/domain/backup/backupRecord';
import { type Context, Hono } from 'hono';
import { z } from 'zod';
import { requireSession } from './authentication';
import type { BackendState } from './backendState';
import { type AccountBackup, commitVersion, createAccountBackup } from './backupRecords';
import { createHttpError, parseInput, parseJsonBody, type Schemas } from './responses';

const RECORDS_PER_PAGE = 200;

const commitSchema = recordContentSchema.extend({
  syncEpoch: z.string(),
  mutationId: z.string(),
  supersededMutationId: z.string().optional(),
  baseRevision: z.number().int(),
});

export function getAccountBackup({ backupsByAccountId }: BackendState, accountId: string): AccountBackup {
  const backup = backupsByAccountId.get(accountId) ?? createAccountBackup();
  backupsByAccountId.set(accountId, backup);
  return backup;
}

function getUsedBytes({ chunksByHash }: AccountBackup): number {
  return [...chunksByHash.values()].reduce((sum, bytes) => sum + bytes.length, 0);
}

export function createBackupRoutes(state: BackendState): Hono {
  const routes = new Hono();
  const requireBackup = (context: Context): AccountBackup =>
    getAccountBackup(state, requireSession(state, context).account.id);

  routes.get('/backup/changes', (context) => {
    const backup = requireBackup(context);
    const since = parseInput(z.coerce.number().int().min(0), context.req.query('since') ?? 0);
    if (context.req.query('syncEpoch') === backup.syncEpoch && since > backup.revision)
      backup.syncEpoch = crypto.randomUUID();
    const records = [...backup.recordsByKey.values()]
      .filter((record) => record.revision > since)
      .sort((first, second) => first.revision - second.revision);
    return context.json({
      syncEpoch: backup.syncEpoch,
      records: records.slice(0, RECORDS_PER_PAGE),
      hasMore: records.length > RECORDS_PER_PAGE,
      usedBytes: getUsedBytes(backup),
      quotaBytes: state.backupQuotaBytes,
    } satisfies Schemas['BackupChanges']);
  });

  routes.post('/backup/chunks/missing', async (context) => {
    const { chunksByHash } = requireBackup(context);
    const { hashes } = await parseJsonBody(context, z.object({ hashes: z.array(z.string()) }));
    return context.json({ hashes: [...new Set(hashes)].filter((hash) => !chunksByHash.has(hash)) });
  });

  routes.put('/backup/chunks/:sha256', async (context) => {
    const backup = requireBackup(context);
    const bytes = new Uint8Array(await context.req.arrayBuffer());
    const hash = createHash('sha256').update(bytes).digest('hex');
    if (hash !== context.req.param('sha256') || bytes.length > CHUNK_SIZE_BYTES)
      throw createHttpError(400, 'invalid_request');
    const addedBytes = backup.chunksByHash.has(hash) ? 0 : bytes.length;
    if (getUsedBytes(backup) + addedBytes > state.backupQuotaBytes) throw createHttpError(413, 'quota_exceeded');
    backup.chunksByHash.set(hash, bytes);
    return context.body(null, 204);
  });

  routes.get('/backup/chunks/:sha256', (context) => {
    const bytes = requireBackup(context).chunksByHash.get(context.req.param('sha256'));
    if (!bytes) throw createHttpError(404, 'not_found');
    return context.body(bytes.slice(), 200, { 'Content-Type': 'application/octet-stream' });
  });

  for (const kind of BACKUP_KINDS) {
    routes.put(RECORD_PATHS[kind].replace('{id}', ':id'), async (context) => {
      const { account } = requireSession(state, context);
      const backup = getAccountBackup(state, account.id);
      const commit = await parseJsonBody(context, commitSchema);
      const { syncEpoch, mutationId, metadata, manifest } = commit;
      if (syncEpoch !== backup.syncEpoch) throw createHttpError(409, 'sync_epoch_mismatch');
      const knownResult = backup.resultsByMutationId.get(mutationId);
      if (knownResult) return context.json(knownResult);
      const hashes = Object.values(manifest.entries).flat();
      if (!hashes.every((hash) => backup.chunksByHash.has(hash))) throw createHttpError(409, 'missing_chunks');

      const serverTime = state.clock.getTime();
      const updatedAt = Math.min(commit.updatedAt, serverTime);
      const id = parseInput(z.string(), context.req.param('id'));
      const result = commitVersion(backup, { kind, id, updatedAt, metadata, manifest }, commit, serverTime);
      backup.resultsByMutationId.set(mutationId, result);
      state.revisionEvents.emit(account.id, backup.revision);
      return context.json(result);
    });
  }

  return routes;
}
