import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/Disc';
import { Words } from '../../components/Words';
import type { Meter } from '../../ledger/records';
import { SPACE } from '../../styles/tokens';
import { UTILITY_MARKS } from './marks';

interface Props {
  meter: Meter;
  detail?: string;
  figure?: string;
  testID?: string;
}

/** A meter's mark and name. A long figure moves beneath the name rather than being cut. */
export function MeterHeading({ meter, detail, figure, testID }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Disc {...UTILITY_MARKS[meter.utility]} size={40} />
      <View style={styles.texts}>
        <View style={styles.names}>
          <Words variant="bodyStrong">{meter.name}</Words>
          {detail !== undefined && (
            <Words variant="label" tone="muted">
              {detail}
            </Words>
          )}
        </View>
        {figure !== undefined && (
          <Words variant="figure" testID={testID} style={styles.figure}>
            {figure}
          </Words>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  names: { flexGrow: 1, flexBasis: 120 },
  figure: { marginStart: 'auto', maxWidth: '100%' },
});
