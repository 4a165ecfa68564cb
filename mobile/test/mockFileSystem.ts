// Stands in for expo-file-system, with the preconditions that its Swift and Kotlin sources enforce.
export const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

export const FileMode = { ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.assign(Paths, INITIAL_PATHS);
}

class Entry {
  uri: string;

  constructor(base: string | Entry, path?: string) {
    const baseUri = typeof base === 'string' ? base : base.uri;
    this.uri = path ? `${baseUri}/${encodeURI(path)}` : baseUri;
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').pop();
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

export class Directory extends Entry {
  get exists() {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directories.add(this.uri);
  }

  list() {
    return [...files.keys()].map((uri) => new File(uri)).filter((file) => file.parentDirectory.uri === this.uri);
  }

  delete() {
    for (const file of this.list()) file.delete();
    directories.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) this.parentDirectory.create({ idempotent: true });
    if (this.exists || !this.parentDirectory.exists) throw new Error(`cannot create ${this.uri}`);
    files.set(this.uri, new Uint8Array());
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri)!;
  }

  async copy(destination: File, { overwrite = false } = {}) {
    if (overwrite) files.delete(destination.uri);
    destination.create();
    files.set(destination.uri, files.get(this.uri)!);
  }

  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  open(mode: string) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (mode === FileMode.Truncate) files.set(this.uri, new Uint8Array());
    const handle = {
      offset: 0,
      readBytes: (length: number) => files.get(this.uri)!.slice(handle.offset, handle.offset + length),
      writeBytes: (bytes: Uint8Array) => files.set(this.uri, Uint8Array.of(...files.get(this.uri)!, ...bytes)),
      close: () => {},
    };
    return handle;
  }
}

const INITIAL_PATHS = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
  availableDiskSpace: Infinity,
};

export const Paths = { ...INITIAL_PATHS };
