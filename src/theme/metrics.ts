export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = {
  tag: 8,
  control: 12,
  card: 16,
  bar: 20,
  header: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  gutter: 16,
  cardPadding: 14,
  control: 48,
  chip: 36,
  touchTarget: 44,
  tabBar: 64,
  tabBarInset: 10,
} as const;
