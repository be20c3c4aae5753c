import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Disc } from '../../components/Disc';
import { Icon, iconOr } from '../../components/Icon';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed, useColors } from '../../context/Palette';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { Spending } from '../../ledger/reports/byCategory';
import { showNumber } from '../../services/locale';
import { t } from '../../services/texts';
import { readableShade, SWATCHES } from '../../styles/colors';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens';
import { FittedFigure } from '../accounts/FittedFigure';
import { spendingName } from './categoryPresentation';

interface Props {
  row: Spending;
  parent?: Spending;
  /** The share that fills a bar. */
  fullShare: number;
  /** Set only for a row that opens to its children. */
  open?: boolean;
  onPress: () => void;
}

const CHEVRON = 20;
const BESIDE_FIGURE = 2 * SPACE.l + 4 * SPACE.m + SIZE.touch + CHEVRON;

/** A category's amount, bar and share. Every bar has the same track, so that lengths compare. */
export function SpendingBar({ row, parent, fullShare, open, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { category, share, missing } = row;
  const color = category?.color ?? SWATCHES.slate;
  const backgroundColor = readableShade(useColors(), color);
  const name = spendingName(row, parent);
  const amount = useShowMoney()(row.total);
  const percent = share && t('reports.categories.percent', { number: showNumber(share) });
  const without = missing.length > 0 && t('operations.without', { codes: missing.join(', ') });
  return (
    <Touch
      label={[name, amount, percent, without]}
      aria-expanded={open}
      onPress={onPress}
      testID={`report-${parent ? 'part' : 'row'}-${row.id}`}
      style={[styles.row, parent && styles.part]}
    >
      <View style={styles.disc}>
        <Disc
          icon={category ? iconOr(category.icon, 'pricetag') : 'help'}
          color={color}
          size={parent ? 28 : SIZE.touch}
        />
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Words variant={parent ? 'label' : 'body'} style={styles.name}>
            {name}
          </Words>
          <FittedFigure variant={parent ? 'figureSmall' : 'figure'} beside={BESIDE_FIGURE} style={styles.atEnd}>
            {amount}
          </FittedFigure>
        </View>
        {share !== undefined && (
          <View style={styles.line}>
            <View style={styles.track}>
              <View style={[styles.bar, { backgroundColor, width: `${(100 * Number(share)) / fullShare}%` }]} />
            </View>
            <Words variant="caption" tone="muted" style={styles.atEnd}>
              {percent}
            </Words>
          </View>
        )}
        {without && (
          <Words variant="caption" tone="warning">
            {without}
          </Words>
        )}
      </View>
      <Icon
        name={open === undefined ? 'chevron-forward' : open ? 'chevron-up' : 'chevron-down'}
        size={CHEVRON}
        tone="muted"
      />
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
  part: { paddingVertical: SPACE.s },
  disc: { width: SIZE.touch, alignItems: 'flex-end' },
  lines: { flex: 1, gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  name: { maxWidth: '100%' },
  atEnd: { marginStart: 'auto' },
  track: { width: '74%', borderRadius: RADIUS.round, backgroundColor: colors.page, overflow: 'hidden' },
  bar: { height: SPACE.s, minWidth: SPACE.xs, borderRadius: RADIUS.round },
}));
