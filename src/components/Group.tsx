import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../context/Palette';
import { RADIUS, SPACE } from '../styles/tokens';
import { Words } from './Words';

interface Props {
  heading?: string;
  children: ReactNode;
}

/** A card of rows, divided by hairlines. */
export function Group({ heading, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {heading !== undefined && (
        <Words variant="labelStrong" tone="muted" role="heading" style={styles.heading}>
          {heading}
        </Words>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, at) => (
          <View style={at > 0 && styles.divided}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  heading: { textTransform: 'uppercase', marginBottom: SPACE.s, marginHorizontal: SPACE.xs },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card, overflow: 'hidden' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
