// The part of expo-file-system that the adapters use, backed by a map from URI to content.
// Like the library, it throws on a missing source, a missing directory and an existing target.
import path from 'node:path';

export const contentsByUri = new Map<string, string>();
export const directoryUris = new Set<string>();

export const Paths = {
  bundle: 'file:///bundle',
  cache: 'file:///cache',
  document: 'file:///documents',
  basename: path.posix.basename,
};

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`Missing directory: uri=${this.uri}`);
    for (const uri of contentsByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
    }
  }
}

export class File extends Entry {
  get exists() {
    return contentsByUri.has(this.uri);
  }

  get extension() {
    return path.posix.extname(this.uri);
  }

  private readContent() {
    const content = contentsByUri.get(this.uri);
    if (content === undefined) throw new Error(`Missing file: uri=${this.uri}`);
    return content;
  }

  async bytes() {
    return Buffer.from(this.readContent());
  }

  async base64() {
    return btoa(this.readContent());
  }

  async copy(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`File exists: uri=${target.uri}`);
    contentsByUri.set(target.uri, this.readContent());
  }

  async move(target: File, options = {}) {
    await this.copy(target, options);
    this.delete();
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`Missing file: uri=${this.uri}`);
  }
}
