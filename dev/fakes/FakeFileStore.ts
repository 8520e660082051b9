import type { LocalFile } from '@garaa/domain/media/media';
import type { FileStore } from '../../src/services/types';

export class FakeFileStore implements FileStore {
  /** The content that `readBytes` returns, by URI. */
  readonly bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly retainedUris = new Set<string>();

  private retainCount = 0;

  getUri({ uri }: LocalFile): string {
    return uri;
  }

  async readBytes({ uri }: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`File not found: uri=${uri}`);
    return bytes;
  }

  async retain<File extends LocalFile>(file: File): Promise<File> {
    this.retainCount += 1;
    const uri = `file:///documents/retained-${this.retainCount}`;
    const bytes = this.bytesByUri.get(file.uri);
    if (bytes) this.bytesByUri.set(uri, bytes);
    this.retainedUris.add(uri);
    return { ...file, uri };
  }

  async release({ uri }: LocalFile): Promise<void> {
    if (this.retainedUris.delete(uri)) this.bytesByUri.delete(uri);
  }

  async releaseAll(): Promise<void> {
    for (const uri of this.retainedUris) this.bytesByUri.delete(uri);
    this.retainedUris.clear();
  }
}
