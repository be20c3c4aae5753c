import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useColors } from '../../context/Palette';
import { readableShade } from '../../styles/colors';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Words } from '../Words';
import type { Plot } from './geometry';
import type { StepFigures } from './series';
import { SeriesName } from './SeriesName';

interface Props {
  plot: Plot;
  at: number;
  step: StepFigures;
  testID: string;
}

const DOT = 14;

/** The guide, dots and tooltip at one step. */
export function ScrubMarker({ plot, at, step: { label, figures }, testID }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const left = plot.xOf(at);
  const several = plot.curves.length > 1;
  const tone = several ? 'text' : 'onFill';
  return (
    <>
      <View style={[styles.guide, { left }]} />
      {plot.curves.map(({ series, points }) => {
        const top = points[at]?.y;
        const backgroundColor = readableShade(colors, series.color);
        return top !== undefined && <View key={series.id} style={[styles.dot, { left, top, backgroundColor }]} />;
      })}
      <View style={[styles.lane, { flexDirection: left > plot.width / 2 ? 'row-reverse' : 'row' }]}>
        {/* Keeps the tooltip on the roomier side of the guide, and gives way to a long amount. */}
        <View style={[styles.spacer, { width: Math.min(left, plot.width - left) + SPACE.m }]} />
        <View testID={testID} style={[styles.tooltip, several && styles.neutral]}>
          {figures.map(({ series, mark, text }) => (
            <View key={series.id} style={styles.figure}>
              {several && <SeriesName series={series} mark={mark} />}
              <Words variant={several ? 'figureSmall' : 'figure'} tone={tone} style={several && styles.atEnd}>
                {text}
              </Words>
            </View>
          ))}
          <Words variant="caption" tone={tone}>
            {label}
          </Words>
        </View>
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  guide: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.muted },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.panel,
  },
  lane: { position: 'absolute', top: 0, left: 0, right: 0 },
  spacer: { flexShrink: 1 },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: colors.shadow,
  },
  neutral: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  atEnd: { marginStart: 'auto' },
  figure: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
}));
