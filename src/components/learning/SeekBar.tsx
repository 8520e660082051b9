import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export const SKIP_SECONDS = 10;
const THUMB_SIZE = 18;
const DRAG_THRESHOLD = 4;

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  /** Without it the bar only shows the position. */
  onSeek?: (positionSeconds: number) => void;
}

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;
  const fraction = durationSeconds > 0 ? Math.min(shownSeconds / durationSeconds, 1) : 0;

  function toSeconds(x: number): number {
    return Math.min(Math.max(x / width, 0), 1) * durationSeconds;
  }

  const drag = Gesture.Pan()
    .enabled(!!onSeek)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedSeconds(toSeconds(x)))
    .onEnd(({ x }) => onSeek?.(toSeconds(x)))
    .onFinalize(() => setDraggedSeconds(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek?.(toSeconds(x)));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          // iOS maps `role="slider"` to no trait, so VoiceOver could not move it.
          accessibilityRole="adjustable"
          aria-label={t('learning.audio.position')}
          aria-disabled={!onSeek}
          aria-valuetext={`${formatSeconds(shownSeconds)} / ${formatSeconds(durationSeconds)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onSeek?.(positionSeconds + (actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <ProgressBar progress={fraction} accessibilityLabel={t('learning.audio.position')} />
          {onSeek && <View style={[styles.thumb, { left: fraction * (width - THUMB_SIZE) }]} />}
        </View>
      </GestureDetector>
      <Row justify="space-between" aria-hidden style={styles.times}>
        <AppText variant="caption" color="secondary">
          {formatSeconds(shownSeconds)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatSeconds(durationSeconds)}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.sm },
  times: { marginTop: -spacing.sm, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
