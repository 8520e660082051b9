import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { AudioPlayerProps } from '../../../src/services/componentTypes';

export function BrowserAudioPlayer({
  ref,
  url,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: AudioPlayerProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionSeconds) {
      if (audioRef.current) audioRef.current.currentTime = positionSeconds;
    },
  }));

  const handlePlayRejection = useEffectEvent((error: DOMException) => {
    // A pause rejects with AbortError, and a failed load has its own event.
    if (error.name === 'NotAllowedError') onError();
  });

  useEffect(() => {
    const audio = audioRef.current;
    if (!audio) return;
    audio.playbackRate = rate;
    if (isPlaying) audio.play().catch((error: DOMException) => handlePlayRejection(error));
    else audio.pause();
  }, [url, isPlaying, rate]);

  return (
    <audio
      ref={audioRef}
      src={url}
      preload="auto"
      onLoadedMetadata={(event) => onLoad(event.currentTarget.duration)}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime)}
      onEnded={() => onEnd()}
      onError={() => onError()}
    />
  );
}
