import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { Words } from '../Words';
import { DrawingGuard } from './DrawingGuard';
import { scaleOf } from './geometry';
import { markAt } from './marks';
import { PlotArea } from './PlotArea';
import { describeChart, type ChartData } from './series';
import { SeriesName } from './SeriesName';
import { StepAxis } from './StepAxis';
import { tickTexts } from './tickTexts';

interface Props {
  /** Memoise it: a new object draws the chart anew. */
  data: ChartData;
  /** Of the plot, without the date axis and the legend. */
  height: number;
  /** Values down the side and dates along the bottom. */
  axes?: boolean;
  testID?: string;
}

/** One or several series over time. Its texts are ordinary text, since Skia draws a missing glyph as a box. */
export function LineChart({ data, height, axes = false, testID = 'chart' }: Props): ReactNode {
  const scale = useMemo(() => scaleOf(data.series, axes, data.fromZero), [data, axes]);
  const description = useMemo(() => describeChart(data), [data]);
  const inWords = (
    <Words variant="label" tone="muted" testID={`${testID}-in-words`} style={styles.inWords}>
      {description}
    </Words>
  );
  return (
    <DrawingGuard fallback={inWords}>
      <View style={styles.chart}>
        {axes && (
          <View aria-hidden style={[styles.valueAxis, { height }]}>
            {tickTexts(scale.ticks).map((tick) => (
              <View key={tick} style={styles.band}>
                <Words variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
                  {tick}
                </Words>
              </View>
            ))}
          </View>
        )}
        <View style={styles.plot}>
          <PlotArea data={data} scale={scale} height={height} description={description} testID={testID} />
          {axes && <StepAxis data={data} />}
        </View>
      </View>
      {data.series.length > 1 && (
        <View testID={`${testID}-legend`} style={styles.legend}>
          {data.series.map((series, place) => (
            <SeriesName key={series.id} series={series} mark={markAt(place)} />
          ))}
        </View>
      )}
    </DrawingGuard>
  );
}

const styles = StyleSheet.create({
  // Above the legend, which a tall tooltip reaches over.
  chart: { flexDirection: 'row', zIndex: 1 },
  valueAxis: { paddingStart: SPACE.l, alignItems: 'flex-end' },
  band: { flex: 1, justifyContent: 'center' },
  plot: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.l,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
  },
  inWords: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
