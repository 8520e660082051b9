import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { AudioPlayerProps } from '../../src/services/componentTypes';

/**
 * Fire `load`, `progress`, `end`, `interrupt` or `error` on the test id `audio-player`. It is busy
 * while it plays, its label is the URL and its value is the rate.
 */
export function FakeAudioPlayer({
  ref,
  url,
  isPlaying,
  rate,
  onProgress,
}: AudioPlayerProps): ReactElement {
  useImperativeHandle(ref, () => ({ seek: onProgress }), [onProgress]);
  return <View testID="audio-player" aria-label={url} aria-busy={isPlaying} aria-valuenow={rate} />;
}
