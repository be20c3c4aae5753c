import { colord } from 'colord';
import { DARK, inkOn, LIGHT, readableShade, SWATCHES, TEXT_TONES } from './colors';

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('%s', (_, colors) => {
  test.each(TEXT_TONES)('%s reads on every surface, and labels read on it', (tone) => {
    for (const ground of ['page', 'panel', 'card', 'well', 'onFill']) {
      expect(colord(colors[tone]).contrast(colors[ground])).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('a toast stands out from the cards, and reads', () => {
    for (const other of [colors.card, colors.onFill])
      expect(colord(colors.toast).contrast(other)).toBeGreaterThanOrEqual(4.5);
  });

  test('any picked colour gives a visible icon and a readable tick', () => {
    for (const color of [...Object.values(SWATCHES), '#000', '#fff']) {
      expect(colord(readableShade(colors, color)).contrast(colors.card)).toBeGreaterThanOrEqual(3);
      expect(colord(inkOn(color)).contrast(color)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
