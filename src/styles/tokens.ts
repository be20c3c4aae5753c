// Spacing, radii, sizes and type.
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { field: 8, card: 12, dialog: 16, sheet: 20, panel: 24, raised: 28, round: 999 } as const;

export const SIZE = {
  /** The least width and height of anything that can be tapped. */
  touch: 44,
  tabBar: 68,
  addButton: 64,
  /** The phone column in a wide browser window. */
  column: 480,
  /** What a tab's list leaves free at its end, above the bottom inset, to scroll clear of the tab bar and add button. */
  tabClearance: 176,
  /** The same for a page, to scroll clear of a toast. */
  pageClearance: 80,
} as const;

/** For a letter that a font lacks, a phone takes its own font, but a browser takes a serif unless told. */
const FALLBACK = process.env.EXPO_OS === 'web' ? ', System' : '';

/** K2D lacks Cyrillic and most Greek, so what users type never takes the `figure` variants. */
export const TYPE = {
  caption: { fontSize: 12 },
  label: { fontSize: 14 },
  labelStrong: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 16 },
  bodyStrong: { fontSize: 16, fontWeight: '600' },
  heading: { fontSize: 18, fontWeight: '600' },
  title: { fontSize: 20, fontWeight: '600' },
  display: { fontSize: 24, fontWeight: '700' },
  figureSmall: { fontSize: 14, fontFamily: `K2D_400Regular${FALLBACK}` },
  figure: { fontSize: 16, fontFamily: `K2D_600SemiBold${FALLBACK}` },
  figureLarge: { fontSize: 20, fontFamily: `K2D_600SemiBold${FALLBACK}` },
  figureTotal: { fontSize: 24, fontFamily: `K2D_600SemiBold${FALLBACK}` },
  figureHero: { fontSize: 32, fontFamily: `K2D_600SemiBold${FALLBACK}` },
} as const;

/** The width of an amount's digits and separators, on average, as a share of the font size. */
export const FIGURE_WIDTH = 0.58;

export type TextVariant = keyof typeof TYPE;
