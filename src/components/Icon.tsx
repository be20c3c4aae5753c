import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { useColors } from '../context/Palette';
import type { Tone } from '../styles/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A record's icon, which a file may have left out or got wrong. */
export function iconOr(name: string | undefined, fallback: IconName): IconName {
  return name && Object.hasOwn(Ionicons.glyphMap, name) ? (name as IconName) : fallback;
}

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** In place of a tone, for a colour that the user picked. */
  color?: string;
}

/** Decoration: screen readers skip it, so the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, tone = 'text', color }: Props): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
});
