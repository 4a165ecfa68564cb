import { Directory, File, FileMode, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { ByteRange, FileStorage } from '../fileStorage';

/** A file system refuses writes before its free space reaches zero. */
const MIN_FREE_BYTES = 64 * 1024 * 1024;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/**
 * A handle throws when the disk is full. `File.write` can then drop bytes on Android, and its
 * append mode raises an uncatchable exception on iOS.
 */
function writeThroughHandle(file: File, bytes: Uint8Array, mode: FileMode): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function writeFile(path: string, bytes: Uint8Array, mode: FileMode): void {
  try {
    writeThroughHandle(getFile(path), bytes, mode);
  } catch (error) {
    // iOS reports only a localised message, in which `isStorageFullError` cannot recognise a full disk.
    if (Paths.availableDiskSpace >= bytes.length + MIN_FREE_BYTES) throw error;
    throw new Error(`ENOSPC: cannot write ${bytes.length} bytes to ${path}`, { cause: error });
  }
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function createDeviceFileStorage(): FileStorage {
  return {
    async getUri(path) {
      return getFile(path).uri;
    },
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async getFreeBytes() {
      return Paths.availableDiskSpace;
    },
    async readBytes(path, range) {
      return range ? readRange(getFile(path), range) : getFile(path).bytes();
    },
    async writeBytes(path, bytes) {
      writeFile(path, bytes, FileMode.Truncate);
    },
    async appendBytes(path, bytes) {
      writeFile(path, bytes, FileMode.Append);
    },
    async moveFile(sourcePath, destinationPath) {
      const destination = getFile(destinationPath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await getFile(sourcePath).move(destination, { overwrite: true });
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => `${directoryPath}/${file.name}`);
    },
    hashFile(path) {
      // Unlike expo-file-system, this hashes off the JavaScript thread. It takes a path, not a URI.
      return ReactNativeBlobUtil.fs.hash(decodeURIComponent(new URL(getFile(path).uri).pathname), 'sha256');
    },
  };
}
