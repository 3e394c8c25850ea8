/** `files` maps each address to what was written there. */
export const fileSystem = { files: new Map(), folders: new Set(), full: false };

const addressOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  uri;
  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  get exists() {
    return fileSystem.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists');
    fileSystem.folders.add(this.uri);
  }
  delete() {
    if (!fileSystem.folders.delete(this.uri)) throw new Error('The directory does not exist');
    for (const uri of fileSystem.files.keys())
      if (uri.startsWith(`${this.uri}/`)) fileSystem.files.delete(uri);
  }
}

export class File {
  uri;
  constructor(...parts) {
    this.uri = addressOf(parts);
  }
  create({ overwrite = false } = {}) {
    if (fileSystem.files.has(this.uri) && !overwrite) throw new Error('The file already exists');
    if (!fileSystem.folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error('No such directory');
    fileSystem.files.set(this.uri, '');
  }
  get size() {
    return Buffer.byteLength(fileSystem.files.get(this.uri));
  }
  async bytes() {
    return new Uint8Array(Buffer.from(fileSystem.files.get(this.uri)));
  }
  delete() {
    if (!fileSystem.files.delete(this.uri)) throw new Error('The file does not exist');
  }
  async write(content) {
    if (fileSystem.full) throw new Error('No space left on device');
    fileSystem.files.set(this.uri, content);
  }
}

export const Paths = { cache: new Directory('file:///cache') };

beforeEach(() =>
  Object.assign(fileSystem, { files: new Map(), folders: new Set([Paths.cache.uri]), full: false }),
);
