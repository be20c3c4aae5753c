// Colours by meaning: blue by day, orange by night.
import { colord, extend } from 'colord';
import contrastPlugin from 'colord/plugins/a11y';
import { weakMapMemoize } from 'reselect';

extend([contrastPlugin]);

export interface Colors {
  readonly dark: boolean;
  readonly page: string;
  /** Headers and sheets. */
  readonly panel: string;
  /** Cards and the tab bar. */
  readonly card: string;
  /** Fields and keys, on a panel. */
  readonly well: string;
  readonly border: string;
  readonly scrim: string;
  readonly text: string;
  readonly muted: string;
  readonly accent: string;
  readonly income: string;
  readonly danger: string;
  readonly warning: string;
  readonly transfer: string;
  readonly toast: string;
  /** Text on a fill of any of the colours above. */
  readonly onFill: string;
  readonly addGradient: readonly [string, string];
  readonly shadow: string;
}

export const TEXT_TONES = ['text', 'muted', 'accent', 'income', 'danger', 'warning', 'transfer'] as const;
export type Tone = (typeof TEXT_TONES)[number] | 'onFill';

export const LIGHT: Colors = {
  dark: false,
  page: '#F0F0F0',
  panel: '#FFFFFF',
  card: '#FFFFFF',
  well: '#F0F0F0',
  border: '#E0E0E0',
  scrim: '#00000080',
  text: '#000000',
  muted: '#666666',
  accent: '#0D64EF',
  income: '#367B38',
  danger: '#D81A0C',
  warning: '#9E5E00',
  transfer: '#0A70C0',
  toast: '#232323',
  onFill: '#FFFFFF',
  addGradient: ['#4287F5', '#0D64EF'],
  shadow: '0 8px 16px rgba(0, 0, 0, 0.12)',
};

export const DARK: Colors = {
  dark: true,
  page: '#141414',
  panel: '#1C1C1E',
  card: '#232323',
  well: '#28282A',
  border: '#38383A',
  scrim: '#00000099',
  text: '#FFFFFF',
  muted: '#9C9CA1',
  accent: '#FF6800',
  income: '#4CAF50',
  danger: '#F66055',
  warning: '#FF9800',
  transfer: '#2196F3',
  toast: '#E0E0E0',
  onFill: '#1A1A1A',
  addGradient: ['#FF8C00', '#FF6800'],
  shadow: '0 8px 16px rgba(0, 0, 0, 0.35)',
};

export const SWATCHES = {
  red: '#F44336',
  pink: '#E91E63',
  purple: '#9C27B0',
  violet: '#673AB7',
  indigo: '#3F51B5',
  blue: '#2196F3',
  sky: '#03A9F4',
  cyan: '#00BCD4',
  teal: '#009688',
  green: '#4CAF50',
  leaf: '#8BC34A',
  lime: '#CDDC39',
  yellow: '#FFEB3B',
  amber: '#FFC107',
  orange: '#FF9800',
  flame: '#FF5722',
  brown: '#795548',
  slate: '#607D8B',
} as const;

/** A colour for the record after `count` others, far round the wheel from the one before. */
export function suggestedSwatch(count: number): string {
  const all = Object.values(SWATCHES);
  return all[(5 + count * 11) % all.length] ?? SWATCHES.blue;
}

/** A wash of a colour. Only the plain text tone keeps its contrast on every one. */
export function tint(color: string): string {
  return colord(color).alpha(0.125).toRgbString();
}

/** Black or white, whichever reads on a colour that the user picked. */
export function inkOn(color: string): string {
  return colord(color).contrast('#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000';
}

/** A picked colour, darkened or lightened just enough for an icon or line to stand out from a card. */
export const readableShade = weakMapMemoize((colors: Colors, color: string): string => {
  let shade = colord(color);
  while (shade.contrast(colors.well) < 3.5) shade = colors.dark ? shade.lighten(0.03) : shade.darken(0.03);
  return shade.toHex();
});
