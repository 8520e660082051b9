import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { AppState, StyleSheet, type AppStateStatus } from 'react-native';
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
  onInterrupt,
  onError,
}: AudioPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri: url }), [url]);

  useImperativeHandle(ref, () => ({
    seek: (positionSeconds) => videoRef.current?.seek(positionSeconds),
  }));

  // On iOS the library pauses while the app is inactive, and does not resume.
  const handleAppState = useEffectEvent((state: AppStateStatus) => {
    if (state !== 'active') onInterrupt();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);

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
      // Android only reports these two: it would play on through the speaker, or during a call.
      onAudioBecomingNoisy={() => onInterrupt()}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) onInterrupt();
      }}
      onError={() => onError()}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would remove the native view, and the player with it.
  player: { position: 'absolute', width: 0, height: 0 },
});
