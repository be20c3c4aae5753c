import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/Palette';
import { readableShade } from '../../styles/colors';
import { SPACE } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Words } from '../Words';
import type { Mark } from './marks';
import type { Series } from './series';

/** A series' name beside its mark. */
export function SeriesName({ series: { name, color }, mark }: { series: Series; mark: Mark }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={mark.icon} size={12} color={readableShade(useColors(), color)} />
      <Words variant="caption" style={styles.name}>
        {name}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexShrink: 1 },
  name: { flexShrink: 1 },
});
