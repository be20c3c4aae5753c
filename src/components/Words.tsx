import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '../context/Palette';
import type { Tone } from '../styles/colors';
import { FIGURE_WIDTH, TYPE, type TextVariant } from '../styles/tokens';

type Props = TextProps & { variant?: TextVariant; tone?: Tone; centred?: boolean };

const LONG_NUMBER = /\d[\d.,'’\u00a0\u202f]{8,}/;
const SIGN_AND_CURRENCY = 3;
/** What a card on a small phone leaves for its text. */
const LINE_WIDTH = 220;
/** Titles are large already, and share their line with buttons. */
const TITLE_GROWTH = 1.6;

/** At a large text size, a long number grows only until it fills a line: broken in two, it reads as another. */
function growthLimit(text: ReactNode, variant: TextVariant): number | undefined {
  const number = typeof text === 'string' ? LONG_NUMBER.exec(text)?.[0] : undefined;
  if (!number) return variant === 'title' || variant === 'display' ? TITLE_GROWTH : undefined;
  return Math.max(1, LINE_WIDTH / ((number.length + SIGN_AND_CURRENCY) * FIGURE_WIDTH * TYPE[variant].fontSize));
}

/** All text in the app. */
export function Words({ variant = 'body', tone = 'text', centred, style, ...rest }: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <Text
      maxFontSizeMultiplier={growthLimit(rest.children, variant)}
      {...rest}
      style={[TYPE[variant], { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}
