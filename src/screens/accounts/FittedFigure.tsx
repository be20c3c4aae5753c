import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Words } from '../../components/Words';
import { FIGURE_WIDTH, SIZE, TYPE, type TextVariant } from '../../styles/tokens';

type Props = ComponentProps<typeof Words> & {
  variant: TextVariant;
  /** How much of the screen's width its margins and neighbours take. */
  beside: number;
  children: string;
};

/** A large amount that shrinks to fit, since one that breaks across lines reads as another number. */
export function FittedFigure({ beside, style, ...words }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fitting = (Math.min(width, SIZE.column) - beside) / (words.children.length * FIGURE_WIDTH * fontScale);
  return (
    <Words
      {...words}
      maxFontSizeMultiplier={0}
      style={[style, { fontSize: Math.min(TYPE[words.variant].fontSize, fitting) }]}
    />
  );
}
