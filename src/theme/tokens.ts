export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 7,
  thumbnail: 10,
  control: 12,
  card: 16,
  sheet: 26,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 54, icon: 22, maxContentWidth: 640 } as const;

export const motion = { fastMs: 150, normalMs: 250 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 2;

/** The share of a landscape window, from its right edge, that is clear of the Player's video. */
export const VIDEO_FREE_WIDTH_RATIO = 0.38;

export type FontWeight = 400 | 500 | 600 | 700 | 800;

export const textVariants = {
  display: { fontSize: 36, lineHeight: 44, weight: 800 },
  title: { fontSize: 30, lineHeight: 36, weight: 800 },
  targetLine: { fontSize: 23, lineHeight: 34, weight: 600 },
  section: { fontSize: 20, lineHeight: 26, weight: 700 },
  button: { fontSize: 17, lineHeight: 22, weight: 700 },
  label: { fontSize: 16, lineHeight: 22, weight: 600 },
  body: { fontSize: 16, lineHeight: 23, weight: 400 },
  smallLabel: { fontSize: 14, lineHeight: 19, weight: 600 },
  detail: { fontSize: 13, lineHeight: 18, weight: 400 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500 },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
