export interface ByteRange {
  offset: number;
  length: number;
}

/** Files in the app's document directory. Every path is relative to it, because iOS moves it between installs. */
export interface FileStorage {
  /** Returns a URI that image and PDF views can load. It is valid for this launch only, so never store it. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Returns the free space on the volume that holds the document directory. */
  getFreeBytes(): Promise<number>;
  /** Reads `range`, or the whole file. The result is shorter than `range.length` at the end of the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or replaces the file, and creates its directory. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to the file, and creates it when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Renames the file, replacing any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns the file's SHA-256 in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
}
