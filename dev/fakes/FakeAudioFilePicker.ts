import type { LocalFile } from '@garaa/domain/media/media';
import type { AudioFilePicker } from '../../src/services/types';

export const SAMPLE_AUDIO_FILE: LocalFile = {
  uri: 'file:///cache/audio.mp3',
  mimeType: 'audio/mpeg',
};

export class FakeAudioFilePicker implements AudioFilePicker {
  /** A `result` of null is a cancellation, and an error is thrown. */
  constructor(public result: LocalFile | Error | null = SAMPLE_AUDIO_FILE) {}

  async pickAudioFile(): Promise<LocalFile | null> {
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
