import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { AudioPlayerHandle } from '../../services/componentTypes';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { SeekBar, SKIP_SECONDS } from './SeekBar';

const RATES = [1, 0.75, 1.25];

interface AudioControlsProps {
  audioKey: string;
  /** Only play and pause: no seeking and no change of speed. */
  isRestricted?: boolean;
  onEnd?: () => void;
}

/** A clip's player card. It is silent while another screen covers its own. */
export function AudioControls(props: AudioControlsProps): ReactElement {
  const { t } = useTranslation();
  const [failedKey, setFailedKey] = useState<string | null>(null);
  if (failedKey === props.audioKey) {
    const retry = { label: t('common.retry'), onPress: () => setFailedKey(null) };
    return <Banner tone="red" message={t('learning.audio.failed')} action={retry} />;
  }
  return (
    <PlayerCard key={props.audioKey} {...props} onError={() => setFailedKey(props.audioKey)} />
  );
}

function PlayerCard({
  audioKey,
  isRestricted,
  onEnd,
  onError,
}: AudioControlsProps & { onError: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { AudioPlayer, mediaStore } = useServices();
  const isFocused = useIsFocused();
  const playerRef = useRef<AudioPlayerHandle>(null);
  const [status, setStatus] = useState<'paused' | 'playing' | 'ended'>('paused');
  const [rateIndex, setRateIndex] = useState(0);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const isPlaying = status === 'playing';
  const rate = RATES[rateIndex] ?? 1;

  function seekTo(seconds: number): void {
    const targetSeconds = Math.min(Math.max(seconds, 0), durationSeconds);
    playerRef.current?.seek(targetSeconds);
    setPositionSeconds(targetSeconds);
    if (status === 'ended') setStatus('paused');
  }

  function replayClip(): void {
    seekTo(0);
    setStatus('playing');
  }

  function togglePlayback(): void {
    if (status === 'ended') replayClip();
    else setStatus(isPlaying ? 'paused' : 'playing');
  }

  const playButton = (
    <Touchable
      accessibilityLabel={t(isPlaying ? 'learning.audio.pause' : 'learning.audio.play')}
      onPress={togglePlayback}
    >
      <IconTile icon={isPlaying ? 'pause' : 'play'} tone="filled" size={56} isRound />
    </Touchable>
  );

  return (
    <Card gap="xs">
      <SeekBar
        positionSeconds={positionSeconds}
        durationSeconds={durationSeconds}
        onSeek={isRestricted ? undefined : seekTo}
      />
      {isRestricted ? (
        <Row justify="center">{playButton}</Row>
      ) : (
        <Row gap="none" justify="space-between">
          <IconButton
            icon="replay"
            accessibilityLabel={t('learning.audio.replay')}
            onPress={replayClip}
          />
          <IconButton
            icon="rewind-10"
            color="text"
            accessibilityLabel={t('learning.audio.rewind')}
            onPress={() => seekTo(positionSeconds - SKIP_SECONDS)}
          />
          {playButton}
          <IconButton
            icon="fast-forward-10"
            color="text"
            accessibilityLabel={t('learning.audio.forward')}
            onPress={() => seekTo(positionSeconds + SKIP_SECONDS)}
          />
          <Touchable
            accessibilityLabel={t('learning.audio.rate', { rate })}
            onPress={() => setRateIndex((rateIndex + 1) % RATES.length)}
            style={styles.rateButton}
          >
            <AppText variant="label" color={rate === 1 ? 'secondary' : 'primary'}>
              {rate}×
            </AppText>
          </Touchable>
        </Row>
      )}
      <AudioPlayer
        ref={playerRef}
        url={mediaStore.urlFor(audioKey)}
        isPlaying={isPlaying && isFocused}
        rate={rate}
        onLoad={setDurationSeconds}
        onProgress={setPositionSeconds}
        onEnd={() => {
          setStatus('ended');
          onEnd?.();
        }}
        onInterrupt={() => setStatus((current) => (current === 'playing' ? 'paused' : current))}
        onError={onError}
      />
    </Card>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  rateButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
