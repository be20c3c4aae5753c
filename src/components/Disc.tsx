import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/Palette';
import { readableShade, tint } from '../styles/colors';
import { RADIUS } from '../styles/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color: string;
  size?: number;
}

/** The mark of a category or account: its icon on a wash of its colour. */
export function Disc({ icon, color, size = 44 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(color) }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={readableShade(colors, color)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
