// Where a chart's values fall on the screen. These floats place lines and never become an amount.
import { area, curveMonotoneX, line } from 'd3-shape';
import type { DecimalText } from '../../ledger/money/fraction';
import type { ChartData, Series } from './series';

export interface Scale {
  readonly low: number;
  readonly high: number;
  /** Round values from `high` down to `low`; none where the chart has no axes. */
  readonly ticks: readonly DecimalText[];
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

interface Curve {
  readonly series: Series;
  readonly points: readonly (Point | undefined)[];
  /** SVG paths: the line, and the area between it and the zero line or, without one, the bottom edge. */
  readonly stroke: string;
  readonly fill: string;
}

export interface Plot extends Size {
  readonly curves: readonly Curve[];
  readonly ruleYs: readonly number[];
  /** Where the values lie on both sides of zero. */
  readonly zeroY?: number;
  readonly xOf: (at: number) => number;
  readonly stepAt: (x: number) => number;
}

/** Room for the last point's halo. */
const SIDE_INSET = 16;
const RULES = 5;
/** Below this share of their size, floats cannot be trusted to tell values apart. */
const FLAT_BELOW = 1e-13;

/** With `rounded`, the scale widens to round ticks for an axis. */
export function scaleOf(series: readonly Series[], rounded: boolean): Scale {
  const numbers = series.flatMap(({ values }) => values.flatMap((value) => (value === undefined ? [] : Number(value))));
  let low = numbers.reduce((least, each) => Math.min(least, each), numbers[0] ?? 0);
  let high = numbers.reduce((most, each) => Math.max(most, each), low);
  if (high - low <= Math.abs(high) * FLAT_BELOW) {
    const margin = Math.abs(high) / 2 || 1;
    [low, high] = [low - margin, high + margin];
  }
  if (!rounded) return { low, high, ticks: [] };

  const least = (high - low) / (RULES - 1);
  const power = Math.floor(Math.log10(least));
  const gap = ([1, 2, 5].find((factor) => factor * 10 ** power >= least) ?? 10) * 10 ** power;
  const [bottom, top] = [Math.floor(low / gap), Math.ceil(high / gap)];
  const places = Math.max(0, -Math.floor(Math.log10(gap)));
  const ticks = Array.from({ length: top - bottom + 1 }, (_, at) => ((top - at) * gap).toFixed(places));
  return { low: bottom * gap, high: top * gap, ticks };
}

export function plotOf({ steps, series }: ChartData, { low, high, ticks }: Scale, { width, height }: Size): Plot {
  // Each rule runs through the middle of an equal band, where the axis centres its label.
  const ruleCount = ticks.length || RULES;
  const band = height / ruleCount;
  const yOf = (value: number): number => band / 2 + ((high - value) / (high - low)) * (height - band);
  const last = steps.length - 1;
  const stride = (width - 2 * SIDE_INSET) / Math.max(1, last);
  const xOf = (at: number): number => (last > 0 ? SIDE_INSET + at * stride : width / 2);
  const zeroY = low < 0 && high > 0 ? yOf(0) : undefined;

  const x = (point?: Point): number => point?.x ?? 0;
  const y = (point?: Point): number => point?.y ?? 0;
  const stroke = line(x, y).defined(Boolean).curve(curveMonotoneX);
  const fill = area(x, zeroY ?? height, y)
    .defined(Boolean)
    .curve(curveMonotoneX);
  const curves = series.map((each): Curve => {
    const points = each.values.map((value, at) =>
      value === undefined ? value : { x: xOf(at), y: yOf(Number(value)) },
    );
    return { series: each, points, stroke: stroke(points) ?? '', fill: fill(points) ?? '' };
  });
  return {
    width,
    height,
    curves: curves.filter((curve) => curve.stroke !== ''),
    ruleYs: Array.from({ length: ruleCount }, (_, at) => band * (at + 0.5)),
    zeroY,
    xOf,
    stepAt: (position) => Math.max(0, Math.min(last, Math.round((position - SIDE_INSET) / stride))),
  };
}
