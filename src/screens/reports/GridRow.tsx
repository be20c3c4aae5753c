import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/Words';
import { SPACE } from '../../styles/tokens';
import type { TableLine } from './presentation';

interface Props {
  row: TableLine;
  /** What each column of figures needs at least. */
  widths: readonly number[];
  labelAbove: boolean;
  heading?: boolean;
}

/** A line of a table whose figures stand in columns. */
export function GridRow({ row, widths, labelAbove, heading }: Props): ReactNode {
  const tone = heading ? 'muted' : 'text';
  return (
    <View style={[styles.row, !labelAbove && styles.line]}>
      {!(heading && labelAbove) && (
        <Words
          variant={heading ? 'caption' : 'label'}
          tone={labelAbove ? 'muted' : tone}
          style={!labelAbove && styles.label}
        >
          {row.label}
        </Words>
      )}
      <View style={[styles.row, styles.line]}>
        {row.figures.map((figure, at) => (
          <Words
            key={at}
            variant={heading ? 'caption' : 'figureSmall'}
            tone={tone}
            style={[styles.figure, heading ? { width: widths[at] } : { minWidth: widths[at] }]}
          >
            {figure}
          </Words>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  figure: { textAlign: 'right' },
});
