import type { LocalPhoto } from '@garaa/domain/media/media';
import type { PhotoPicker } from '../../src/services/types';

export const SAMPLE_PHOTO: LocalPhoto = {
  uri: 'file:///cache/photo.jpg',
  mimeType: 'image/jpeg',
  width: 1600,
  height: 1200,
};

export class FakePhotoPicker implements PhotoPicker {
  /** A `result` of null is a cancellation, and an error is thrown. */
  constructor(public result: LocalPhoto | Error | null = SAMPLE_PHOTO) {}

  async pickPhoto(): Promise<LocalPhoto | null> {
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
