// Tells whether texts fit side by side before they are drawn, so that a layout never jumps or cuts a figure.
import { useWindowDimensions } from 'react-native';
import { SIZE, TYPE, type TextVariant } from '../../styles/tokens';

interface Room {
  readonly room: number;
  /** Of the longest. */
  readonly widthOf: (texts: readonly string[]) => number;
}

/** A digit's width as a share of the font size. Separators are narrower, which leaves a figure some slack. */
const DIGIT_WIDTH = 0.6;

/** `beside` is how much of the screen's width goes to margins. */
export function useRoom(beside: number, variant: TextVariant): Room {
  const { width, fontScale } = useWindowDimensions();
  const perCharacter = TYPE[variant].fontSize * fontScale * DIGIT_WIDTH;
  return {
    room: Math.min(width, SIZE.column) - beside,
    widthOf: (texts) => texts.reduce((most, { length }) => Math.max(most, length), 0) * perCharacter,
  };
}
