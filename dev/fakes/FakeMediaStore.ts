import { MEDIA_TOKEN_LENGTH, type LocalFile, type MediaSize } from '@garaa/domain/media/media';
import type { MediaStore } from '../../src/services/types';

/** Like the server's key, it differs from `requestedKey` and is the same for a retry. */
function deriveKey(requestedKey: string): string {
  const token = [...requestedKey.slice(-MEDIA_TOKEN_LENGTH)].reverse().join('');
  return requestedKey.slice(0, -MEDIA_TOKEN_LENGTH) + token;
}

export class FakeMediaStore implements MediaStore {
  /** The finished uploads, by key. */
  readonly files = new Map<string, LocalFile>();
  attemptCount = 0;
  /** Every upload rejects with this error until it is set back to null. */
  uploadError: Error | null = null;

  private resumed = Promise.resolve();

  /** Holds uploads at half of their progress until the returned function is called. */
  pauseUploads(): () => void {
    let resumeUploads: () => void;
    this.resumed = new Promise((resolve) => {
      resumeUploads = resolve;
    });
    return () => resumeUploads();
  }

  async upload(
    file: LocalFile,
    requestedKey: string,
    onProgress?: (fraction: number) => void,
  ): Promise<string> {
    this.attemptCount += 1;
    onProgress?.(0.5);
    await this.resumed;
    if (this.uploadError) throw this.uploadError;
    const key = deriveKey(requestedKey);
    if (!this.files.has(key)) this.files.set(key, file);
    onProgress?.(1);
    return key;
  }

  urlFor(key: string, size: MediaSize = 'full'): string {
    return `memory://media/${key}?size=${size}`;
  }
}
