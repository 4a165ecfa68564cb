import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FileStorage } from '../src/platform/fileStorage';

export function hashBytesSync(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createMemoryFileStorage(files = new Map<string, Uint8Array>()): FileStorage {
  function getFile(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`no file exists at path ${path}`);
    return bytes;
  }

  return {
    getUri: async (path) => `file:///documents/${path}`,
    getSize: async (path) => files.get(path)?.length ?? null,
    getFreeBytes: async () => Infinity,
    readBytes: async (path, range) => getFile(path).slice(range?.offset, range && range.offset + range.length),
    hashFile: async (path) => hashBytesSync(getFile(path)),
    listFiles: async (directory) => [...files.keys()].filter((path) => posix.dirname(path) === directory),
    async writeBytes(path, bytes) {
      files.set(path, new Uint8Array(bytes));
    },
    async appendBytes(path, bytes) {
      files.set(path, new Uint8Array(Buffer.concat([files.get(path) ?? new Uint8Array(), bytes])));
    },
    async moveFile(sourcePath, destinationPath) {
      files.set(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    async deleteFile(path) {
      files.delete(path);
    },
  };
}

/** Serves as both secure storage and AsyncStorage. */
export function createMemoryKeyValueStorage() {
  const values = new Map<string, string>();
  const deleteItem = async (key: string) => void values.delete(key);
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    deleteItem,
    removeItem: deleteItem,
  };
}
