import { createHash, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { BACKEND_NAMES, createSignedInClient, test } from './support/contractBackends';

const hashContent = (content: string) => createHash('sha256').update(content).digest('hex');
const buildManifest = (content: string) => ({ version: 1, entries: { structure: [hashContent(content)] } });
const listChanges = async (client) => (await client.GET('/backup/changes')).data;

function uploadChunk(client, content: string) {
  return client.PUT('/backup/chunks/{sha256}', {
    params: { path: { sha256: hashContent(content) } },
    headers: { 'Content-Type': 'application/octet-stream' },
    body: content,
    bodySerializer: String,
  });
}

async function commitRecord(client, collectionName: string, id: string, fields) {
  const { syncEpoch } = await listChanges(client);
  const defaults = {
    syncEpoch,
    mutationId: randomUUID(),
    baseRevision: 0,
    updatedAt: 1000,
    manifest: { version: 1, entries: {} },
  };
  return client.PUT(`/backup/${collectionName}/{id}`, { params: { path: { id } }, body: { ...defaults, ...fields } });
}

async function commitNote(client, content: string, fields = {}) {
  await uploadChunk(client, content);
  return commitRecord(client, 'documents', 'note', {
    metadata: { title: 'Note' },
    manifest: buildManifest(content),
    ...fields,
  });
}

/** Commits a winner and then a loser, and returns the loser's mutation id. */
async function commitLosingNote(client) {
  const mutationId = randomUUID();
  await commitNote(client, 'winner', { updatedAt: 2000 });
  await commitNote(client, 'loser', { mutationId });
  return mutationId;
}

for (const backendName of BACKEND_NAMES) {
  test.describe(`${backendName} backup`, () => {
    test.use({ backendName });

    test('returns an uploaded chunk', async ({ student }) => {
      await uploadChunk(student, 'ink');
      const { data } = await student.GET('/backup/chunks/{sha256}', {
        params: { path: { sha256: hashContent('ink') } },
        parseAs: 'text',
      });
      expect(data).toBe('ink');
    });

    test('reports the chunk of another account as missing', async ({ backend, student }) => {
      await uploadChunk(await createSignedInClient(backend), 'ink');
      const body = { hashes: [hashContent('ink')] };
      expect((await student.POST('/backup/chunks/missing', { body })).data).toEqual(body);
    });

    test('refuses a commit while a chunk is missing', async ({ student }) => {
      const { error } = await commitNote(student, 'ink', { manifest: buildManifest('other') });
      expect(error.code).toBe('missing_chunks');
    });

    test('keeps the older concurrent version as a conflict copy', async ({ student }) => {
      await commitNote(student, 'older');
      await commitNote(student, 'newer', { updatedAt: 2000 });
      expect((await listChanges(student)).records).toMatchObject([
        { metadata: { title: 'Note (conflict copy)', conflictSourceId: 'note' }, manifest: buildManifest('older') },
        { id: 'note', manifest: buildManifest('newer') },
      ]);
    });

    test('moves the conflict copy of a superseded commit to Trash', async ({ student }) => {
      const supersededMutationId = await commitLosingNote(student);
      await commitNote(student, 'loser, continued', { supersededMutationId });
      expect((await listChanges(student)).records).toMatchObject([
        { id: 'note', manifest: buildManifest('winner') },
        { metadata: { deletedAt: expect.any(Number) }, manifest: buildManifest('loser') },
        { metadata: { conflictSourceId: 'note' }, manifest: buildManifest('loser, continued') },
      ]);
    });

    test('keeps a superseded copy that has been edited', async ({ student }) => {
      const supersededMutationId = await commitLosingNote(student);
      const { id, revision } = (await listChanges(student)).records.at(-1);
      const metadata = { title: 'Edited', conflictSourceId: 'note' };
      await commitRecord(student, 'documents', id, { metadata, baseRevision: revision });
      await commitNote(student, 'loser, continued', { supersededMutationId });
      expect((await listChanges(student)).records).toContainEqual(expect.objectContaining({ id, metadata }));
    });

    test('answers a replayed mutation with its first result', async ({ student }) => {
      const mutationId = randomUUID();
      await commitNote(student, 'first', { mutationId });
      await commitNote(student, 'second', { baseRevision: 1 });
      expect((await commitNote(student, 'first', { mutationId })).data).toEqual({ isApplied: true, revision: 1 });
    });

    test('keeps an edit over a later concurrent deletion', async ({ student }) => {
      await commitNote(student, 'edit');
      const { data } = await commitRecord(student, 'documents', 'note', { metadata: null, updatedAt: 2000 });
      expect(data).toEqual({ isApplied: false, revision: 1 });
    });

    test('refuses a folder cycle', async ({ student }) => {
      await commitRecord(student, 'folders', 'x', { metadata: { parentId: 'y' } });
      const { data } = await commitRecord(student, 'folders', 'y', { metadata: { parentId: 'x' } });
      expect(data).toEqual({ isApplied: false, revision: 2 });
    });
  });
}
