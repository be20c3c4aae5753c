import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Disc } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens';
import type { CardFacts } from './cardFacts';

interface Props {
  facts: CardFacts;
  /** Set only while the list is selecting, when a tick takes the disc's place. */
  selected?: boolean;
  /** A last line. */
  children?: ReactNode;
}

/** How an operation looks. A long amount takes a line of its own rather than being cut. */
export function CardFace({ facts, selected, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View testID="card-edge" style={[styles.edge, { backgroundColor: facts.color }]} />
      {selected === undefined ? (
        <Disc icon={facts.icon} color={facts.color} />
      ) : (
        <View style={styles.tick}>
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={30}
            tone={selected ? 'accent' : 'muted'}
          />
        </View>
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Words numberOfLines={2} style={styles.title}>
            {facts.title}
          </Words>
          <Words variant="figure" tone={facts.tone} style={styles.amount}>
            {facts.amount}
          </Words>
        </View>
        {facts.note !== '' && (
          <Words variant="label" tone="muted" numberOfLines={1}>
            {facts.note}
          </Words>
        )}
        <View style={styles.line}>
          <Words variant="caption" tone="muted" style={styles.place}>
            {facts.place}
          </Words>
          {facts.marks.map(({ icon, label }) => (
            <View key={icon} style={styles.mark}>
              <Icon name={icon} size={12} tone="muted" />
              <Words variant="caption" tone="muted">
                {label}
              </Words>
            </View>
          ))}
          {facts.otherAmount !== undefined && (
            <Words variant="figureSmall" tone="muted" style={styles.amount}>
              {facts.otherAmount}
            </Words>
          )}
        </View>
        {children}
      </View>
      {selected && <View style={styles.ring} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 5 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  tick: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  title: { flexGrow: 1, flexBasis: '45%' },
  place: { flexShrink: 1 },
  amount: { flexShrink: 1, marginStart: 'auto' },
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
}));
