import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '../context/Palette';
import type { Tone } from '../styles/colors';
import { TYPE, type TextVariant } from '../styles/tokens';

type Props = TextProps & { variant?: TextVariant; tone?: Tone; centred?: boolean };

/** All text in the app. */
export function Words({ variant = 'body', tone = 'text', centred, style, ...rest }: Props): ReactNode {
  const color = useColors()[tone];
  return <Text {...rest} style={[TYPE[variant], { color }, centred && { textAlign: 'center' }, style]} />;
}
