import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FactLine } from '../../components/FactLine';
import { Group } from '../../components/Group';
import { Words } from '../../components/Words';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { GridRow } from './GridRow';
import type { Table } from './presentation';
import { useRoom } from './useRoom';

const FIRST_ROWS = 13;
/** Many columns make each row tall, and slow to draw. */
const FIRST_FIGURES = 60;

/** Columns where they fit, else one line a figure: none is ever cut or scrolled out of sight. Newest first. */
export function FigureTable({ table: { headings, length, rowAt } }: { table: Table }): ReactNode {
  const [batches, setBatches] = useState(1);
  const { room, widthOf } = useRoom(2 * (SPACE.l + SPACE.m), 'figureSmall');
  const count = Math.min(length, batches * Math.min(FIRST_ROWS, Math.ceil(FIRST_FIGURES / headings.figures.length)));
  const rows = Array.from({ length: count }, (_, at) => rowAt(length - 1 - at));
  const needs = headings.figures.map((heading, at) =>
    widthOf([...heading.split(' '), ...rows.map(({ figures }) => figures[at] ?? '')]),
  );
  const spare = needs.reduce((left, need) => left - need - SPACE.xs, room);
  const besideLabel = spare - widthOf(rows.map(({ label }) => label));
  const labelAbove = besideLabel < 0;
  const extra = (labelAbove ? spare : besideLabel) / (needs.length + 1);
  const columns = spare >= 0 && { widths: needs.map((need) => need + extra), labelAbove };
  return (
    <Group>
      {columns && (
        <View aria-hidden style={styles.row}>
          <GridRow row={headings} {...columns} heading />
        </View>
      )}
      {rows.map((row) => (
        <View
          key={row.id}
          accessible
          role="group"
          aria-label={[row.label, ...row.figures.flatMap((figure, at) => [headings.figures[at], figure])].join(', ')}
          testID={`report-row-${row.id}`}
          style={styles.row}
        >
          {columns ? (
            <GridRow row={row} {...columns} />
          ) : (
            <>
              <Words variant="labelStrong">{row.label}</Words>
              {row.figures.map((figure, at) => (
                <FactLine key={at} label={headings.figures[at] ?? ''} figure={figure} />
              ))}
            </>
          )}
        </View>
      ))}
      {count < length && (
        <Button
          label={t('reports.showMore')}
          look="plain"
          onPress={() => setBatches(batches + 3)}
          testID="report-more"
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.xs, padding: SPACE.m } });
