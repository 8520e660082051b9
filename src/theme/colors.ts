export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

export const lightColors = {
  /** Text and icons. Filled controls use `primaryFill`. */
  primary: '#2563EB',
  primaryFill: '#2563EB',
  dangerFill: '#B91C1C',
  /** Text and icons on a filled control or a gradient. */
  onPrimary: '#FFFFFF',
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  tint: '#EFF6FF',
  muted: '#F3F4F6',
  text: '#111827',
  secondary: '#5B6472',
  heart: '#EF4444',
  accent: '#FBBF24',
  backdrop: 'rgba(17, 24, 39, 0.55)',
  photoBackdrop: '#000000',
  transparent: 'transparent',
};
export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#60A5FA',
  page: '#111827',
  card: '#1F2937',
  border: '#374151',
  tint: '#1E3A5F',
  muted: '#2B3647',
  text: '#F9FAFB',
  secondary: '#A8B0BD',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const lightTones: Record<Tone, ToneColors> = {
  blue: { foreground: '#1D4ED8', background: '#DBEAFE' },
  green: { foreground: '#15803D', background: '#DCFCE7' },
  amber: { foreground: '#B45309', background: '#FEF3C7' },
  red: { foreground: '#B91C1C', background: '#FEE2E2' },
  violet: { foreground: '#6D28D9', background: '#EDE9FE' },
  neutral: { foreground: lightColors.secondary, background: lightColors.muted },
};

export const darkTones: Record<Tone, ToneColors> = {
  blue: { foreground: '#BFDBFE', background: '#1E3A5F' },
  green: { foreground: '#4ADE80', background: '#14532D' },
  amber: { foreground: '#FCD34D', background: '#5B3410' },
  red: { foreground: '#FCA5A5', background: '#5F1D1D' },
  violet: { foreground: '#C4B5FD', background: '#3B2A78' },
  neutral: { foreground: darkColors.secondary, background: darkColors.muted },
};

/** Surfaces drawn over a gradient, the same in both themes. */
export const onGradientColors = {
  decoration: 'rgba(255, 255, 255, 0.08)',
  fill: 'rgba(255, 255, 255, 0.14)',
  track: 'rgba(255, 255, 255, 0.3)',
  progress: '#86EFAC',
};

export const mapColors = {
  pin: '#2563EB',
  selectedPin: '#F59E0B',
  cluster: '#1E40AF',
  outline: '#FFFFFF',
  label: '#FFFFFF',
  userPosition: '#16A34A',
};
