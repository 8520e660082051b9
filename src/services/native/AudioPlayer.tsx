import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { AudioPlayerProps } from '../componentTypes';

export function AudioPlayer({
  ref,
  url,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: AudioPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri: url }), [url]);

  useImperativeHandle(ref, () => ({
    seek: (positionSeconds) => videoRef.current?.seek(positionSeconds),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      rate={rate}
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={() => onEnd()}
      onError={() => onError()}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would remove the native view, and the player with it.
  player: { position: 'absolute', width: 0, height: 0 },
});
