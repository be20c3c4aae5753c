import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/colors';
import { SPACE } from '../styles/tokens';
import { Words } from './Words';

interface Props {
  label: string;
  figure: string;
  tone?: Tone;
  testID?: string;
}

/** A label and its figure. A long figure moves to the next line rather than being cut. */
export function FactLine({ label, figure, tone, testID }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Words tone="muted" style={styles.label}>
        {label}
      </Words>
      <Words variant="figure" tone={tone} testID={testID} style={styles.figure}>
        {figure}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.m },
  label: { flexShrink: 1 },
  figure: { marginStart: 'auto', flexShrink: 1 },
});
