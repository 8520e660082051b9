import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';
import { formatCountdown } from '../../../i18n/examText';
import type { Tone } from '../../../theme/colors';

interface CountdownRingProps {
  remainingMs: number;
  totalMs: number;
  caption: string;
  tone?: Tone;
  isCompact?: boolean;
}

export function CountdownRing({
  remainingMs,
  totalMs,
  caption,
  tone,
  isCompact,
}: CountdownRingProps): ReactElement {
  const time = formatCountdown(remainingMs);
  return (
    <ProgressRing
      progress={remainingMs / totalMs}
      size={isCompact ? 112 : 176}
      color={tone}
      accessibilityLabel={`${caption}: ${time}`}
    >
      <AppText
        variant={isCompact ? 'title' : 'display'}
        maxFontSizeMultiplier={1.1}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {time}
      </AppText>
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}
