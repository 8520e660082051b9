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
}

export function CountdownRing({
  remainingMs,
  totalMs,
  caption,
  tone,
}: CountdownRingProps): ReactElement {
  const time = formatCountdown(remainingMs);
  return (
    <ProgressRing
      progress={remainingMs / totalMs}
      color={tone}
      accessibilityLabel={`${caption}: ${time}`}
    >
      <AppText
        variant="display"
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
