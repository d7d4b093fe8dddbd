export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 12, control: 14, card: 18, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  header: 60,
  quickExitWidth: 92,
  iconSmall: 16,
  icon: 22,
  iconLarge: 28,
  badge: 42,
} as const;

/** The header, tab bar and Quick Exit stop growing here, so that 200% text leaves room for content. */
export const MAX_CHROME_FONT_SCALE = 1.2;
