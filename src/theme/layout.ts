export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { control: 12, card: 16, hero: 18, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
