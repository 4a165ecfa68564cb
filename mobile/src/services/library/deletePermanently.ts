import { deleteDocuments } from '../../db/repositories/documentRepository';
import { deleteFolders } from '../../db/repositories/folderRepository';
import { incrementVersions } from '../../db/repositories/recordVersionRepository';
import { collectItemIds, getRemainingDayCount, type TrashEntry } from '../../domain/library/trashEntries';
import { flattenMergeSources } from '../merge/flattenMergeSources';
import type { Services } from '../services';
import { runLibraryChange } from './libraryChange';
import { listTrashEntries } from './trash';

/** Deletes the entries' rows. Their files are deleted at the next launch, unless another document uses them. */
export async function deletePermanently(services: Services, entries: readonly TrashEntry[]): Promise<void> {
  await flattenMergeSources(services, collectItemIds(entries).documentIds);
  const deletionTimes = new Map(entries.map((entry) => [entry.id, entry.deletedAt]));
  await runLibraryChange(services, async ({ transaction }) => {
    // The user or backup may have restored an item since `entries` was read.
    const currentEntries = await listTrashEntries(transaction);
    const { folderIds, documentIds } = collectItemIds(
      currentEntries.filter((entry) => deletionTimes.get(entry.id) === entry.deletedAt),
    );
    await deleteDocuments(transaction, documentIds);
    await deleteFolders(transaction, folderIds);
    await incrementVersions(transaction, 'document', documentIds);
    await incrementVersions(transaction, 'folder', folderIds);
  });
}

export async function purgeExpiredTrash(services: Services): Promise<void> {
  const entries = await listTrashEntries(services.database);
  const expiredEntries = entries.filter((entry) => getRemainingDayCount(entry, services.clock.getTime()) === 0);
  if (expiredEntries.length > 0) await deletePermanently(services, expiredEntries);
}
