/** Top-left to bottom-right. White text keeps a contrast of 4.5 on every stop. */
export const gradients = {
  brand: ['#2563EB', '#1E40AF'],
  teal: ['#0F766E', '#2563EB'],
  magenta: ['#7C3AED', '#DB2777'],
  crimson: ['#BE123C', '#6B21A8'],
  orange: ['#C2410C', '#BE123C'],
  green: ['#15803D', '#115E59'],
  indigo: ['#4338CA', '#7E22CE'],
  slate: ['#334155', '#1E3A8A'],
} as const;

export type GradientName = keyof typeof gradients;
