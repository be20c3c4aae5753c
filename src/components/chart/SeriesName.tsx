import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/Palette';
import { readableShade } from '../../styles/colors';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Words } from '../Words';
import type { Series } from './series';

/** A series' name beside a dot of its colour. */
export function SeriesName({ series: { name, color } }: { series: Series }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: readableShade(useColors(), color) }]} />
      <Words variant="caption" style={styles.name}>
        {name}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
  name: { flexShrink: 1 },
});
