import type { FileStorage } from '@galpi/mobile/src/platform/fileStorage';
import { hashBytes } from '@galpi/mobile/src/services/hashBytes';
import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

// A file is a list of blob ids, so that appending and renaming copy no content.
const partIdsByPath = createStore('galpi-files', 'partIds');
const partsById = createStore('galpi-file-parts', 'parts');

/** The PDF worker reads thousands of ranges from one file. A list of part ids always has the same content. */
let lastReadFile: { partIds: string; blob: Blob } | undefined;

function findPartIds(path: string): Promise<string[] | undefined> {
  return get<string[]>(path, partIdsByPath);
}

async function storePart(blob: Blob): Promise<string> {
  const partId = crypto.randomUUID();
  await set(partId, blob, partsById);
  return partId;
}

async function replaceParts(path: string, partIds: string[]): Promise<void> {
  const replacedPartIds = await findPartIds(path);
  await set(path, partIds, partIdsByPath);
  await delMany(replacedPartIds ?? [], partsById);
}

async function getPartIds(path: string): Promise<string[]> {
  const partIds = await findPartIds(path);
  if (!partIds) throw new Error(`no file exists at path ${path}`);
  return partIds;
}

export async function readBlob(path: string): Promise<Blob> {
  const partIds = await getPartIds(path);
  if (lastReadFile?.partIds !== partIds.join()) {
    const parts = await getMany<Blob>(partIds, partsById);
    lastReadFile = { partIds: partIds.join(), blob: new Blob(parts as Blob[]) };
  }
  return lastReadFile.blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await replaceParts(path, [await storePart(blob)]);
}

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

/** Stands in for the document directory, in IndexedDB. */
export function createBrowserFileStorage(): FileStorage {
  return {
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    getSize: async (path) => ((await findPartIds(path)) ? (await readBlob(path)).size : null),
    getFreeBytes: async () => Infinity,
    writeBytes: (path, bytes) => writeBlob(path, createBlob(bytes)),
    async readBytes(path, range) {
      const blob = await readBlob(path);
      const slice = range ? blob.slice(range.offset, range.offset + range.length) : blob;
      return new Uint8Array(await slice.arrayBuffer());
    },
    async appendBytes(path, bytes) {
      const partIds = (await findPartIds(path)) ?? [];
      await set(path, [...partIds, await storePart(createBlob(bytes))], partIdsByPath);
    },
    async moveFile(sourcePath, destinationPath) {
      const partIds = await getPartIds(sourcePath);
      await del(sourcePath, partIdsByPath);
      await replaceParts(destinationPath, partIds);
    },
    async deleteFile(path) {
      const partIds = await findPartIds(path);
      await del(path, partIdsByPath);
      await delMany(partIds ?? [], partsById);
    },
    async listFiles(directory) {
      const paths = await keys<string>(partIdsByPath);
      return paths.filter((path) => path.slice(0, path.lastIndexOf('/')) === directory);
    },
    async hashFile(path) {
      return hashBytes(new Uint8Array(await (await readBlob(path)).arrayBuffer()));
    },
  };
}
