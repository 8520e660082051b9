import type { ViewProps } from 'react-native';

/** A fraction as a whole percentage from 0 to 100; 0/0 counts as 0. */
export function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
}

export function getProgressAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
