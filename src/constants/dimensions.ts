export const SPACING = {
  none: 0,
  xs: 6,
  sm: 10,
  card: 12,
  md: 16,
  lg: 24,
  xl: 32,
} as const;

export const RADII = { field: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  field: 48,
  button: 52,
  tabBar: 60,
} as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(15, 23, 42, 0.04)',
  raised: '0 6px 14px rgba(15, 23, 42, 0.16)',
} as const;
