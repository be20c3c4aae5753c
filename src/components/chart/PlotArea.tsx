import { Suspense, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import { themed } from '../../context/Palette';
import { SPACE } from '../../styles/tokens';
import { Spinner } from '../Spinner';
import { Words } from '../Words';
import { Curves } from './Curves';
import { plotOf, type Scale } from './geometry';
import { ScrubMarker } from './ScrubMarker';
import { figuresAt, type ChartData } from './series';

interface Props {
  data: ChartData;
  scale: Scale;
  height: number;
  description: string;
  testID: string;
}

/** Whichever way a finger first moves this far decides between scrubbing and scrolling. */
const SLOP = 6;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Rules and curves. A finger, or a screen reader's swipe up and down, reads the figures of one step. */
export function PlotArea({ data, scale, height, description, testID }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<{ x: number } | { step: number }>();
  const plot = useMemo(() => plotOf(data, scale, { width, height }), [data, scale, width, height]);
  const last = data.steps.length - 1;
  const at = picked && 'x' in picked ? plot.stepAt(picked.x) : Math.min(picked?.step ?? last, last);
  const step = figuresAt(data, at);

  // In a browser, configuring a gesture clears its detector's `touchAction`, and the chart then blocks scrolling.
  // So it is configured once, before the detector mounts.
  const [scrubbing] = useState((): PanGestureConfig => ({
    runOnJS: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onBegin: ({ x }) => setPicked({ x }),
    onUpdate: ({ x }) => setPicked({ x }),
    onFinalize: () => setPicked(undefined),
  }));
  const scrub = usePanGesture(scrubbing);
  const moveOneStep = ({ nativeEvent }: AccessibilityActionEvent): void =>
    setPicked({ step: Math.max(0, at + (nativeEvent.actionName === 'increment' ? 1 : -1)) });
  // A browser lays a hidden screen out at no width, and the canvas should outlast that.
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => setWidth(nativeEvent.layout.width || width);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={moveOneStep}
      aria-label={description}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={at}
      aria-valuetext={
        step && [step.label, ...step.figures.flatMap(({ series, text }) => [series.name, text])].join(', ')
      }
      onLayout={measure}
      testID={testID}
      style={{ height }}
    >
      {width > 0 && (
        <GestureDetector gesture={scrub} touchAction="pan-y">
          <View collapsable={false} style={styles.layers}>
            {plot.ruleYs.map((top) => (
              <View key={top} style={[styles.rule, { top }]} />
            ))}
            {plot.zeroY !== undefined && (
              <View style={[styles.rule, styles.zero, { top: plot.zeroY }]}>
                {scale.ticks.length === 0 && (
                  <Words variant="caption" tone="muted" allowFontScaling={false} style={styles.zeroMark}>
                    0
                  </Words>
                )}
              </View>
            )}
            <Suspense fallback={<Spinner />}>
              <Curves plot={plot} />
            </Suspense>
            {picked !== undefined && step && (
              <ScrubMarker plot={plot} at={at} step={step} testID={`${testID}-tooltip`} />
            )}
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  layers: { flex: 1, justifyContent: 'center', pointerEvents: 'box-only' },
  rule: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    opacity: 0.6,
  },
  zero: { borderColor: colors.muted, opacity: 1 },
  zeroMark: { position: 'absolute', left: -SPACE.m, top: -SPACE.s, lineHeight: SPACE.l },
}));
