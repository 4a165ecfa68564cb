import { Directory, File, FileMode, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { ByteRange, FileStorage } from '../fileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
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
    async readBytes(path, range) {
      return range ? readRange(getFile(path), range) : getFile(path).bytes();
    },
    async writeBytes(path, bytes) {
      getWritableFile(path).write(bytes);
    },
    async appendBytes(path, bytes) {
      getWritableFile(path).write(bytes, { append: true });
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
