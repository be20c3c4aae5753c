// Where a chart's values fall on the screen. These floats place lines and never become an amount.
import { area, curveMonotoneX, line } from 'd3-shape';
import type { DecimalText } from '../../ledger/money/fraction';
import { markAt, type Mark } from './marks';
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
  readonly mark: Mark;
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
export function scaleOf(series: readonly Series[], rounded: boolean, fromZero = false): Scale {
  const numbers = series.flatMap(({ values }) => values.flatMap((value) => (value === undefined ? [] : Number(value))));
  if (fromZero) numbers.push(0, numbers.some(Boolean) ? 0 : 1);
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

/** How far across the plot each step stands, from 0 to 1. */
export function sharesOf({ steps, spacedByDate }: ChartData): number[] {
  const places = steps.map((step, at) => (spacedByDate ? Date.parse(step) : at));
  const [first = 0, last = 0] = [places[0], places.at(-1)];
  return places.map((place) => (last > first ? (place - first) / (last - first) : 0.5));
}

export function nearestStep(shares: readonly number[], share: number): number {
  const distances = shares.map((each) => Math.abs(each - share));
  return distances.indexOf(Math.min(...distances));
}

export function plotOf(data: ChartData, { low, high, ticks }: Scale, { width, height }: Size): Plot {
  // Each rule runs through the middle of an equal band, where the axis centres its label.
  const ruleCount = ticks.length || RULES;
  const band = height / ruleCount;
  const yOf = (value: number): number => band / 2 + ((high - value) / (high - low)) * (height - band);
  const shares = sharesOf(data);
  const span = Math.max(1, width - 2 * SIDE_INSET);
  const xOf = (at: number): number => SIDE_INSET + (shares[at] ?? 0) * span;
  const zeroY = low < 0 && high > 0 ? yOf(0) : undefined;

  const x = (point?: Point): number => point?.x ?? 0;
  const y = (point?: Point): number => point?.y ?? 0;
  const stroke = line(x, y).defined(Boolean).curve(curveMonotoneX);
  const fill = area(x, zeroY ?? height, y)
    .defined(Boolean)
    .curve(curveMonotoneX);
  const curves = data.series.map((each, place): Curve => {
    const points = each.values.map((value, at) =>
      value === undefined ? value : { x: xOf(at), y: yOf(Number(value)) },
    );
    return { series: each, mark: markAt(place), points, stroke: stroke(points) ?? '', fill: fill(points) ?? '' };
  });
  return {
    width,
    height,
    curves: curves.filter((curve) => curve.stroke !== ''),
    ruleYs: Array.from({ length: ruleCount }, (_, at) => band * (at + 0.5)),
    zeroY,
    xOf,
    stepAt: (position) => nearestStep(shares, (position - SIDE_INSET) / span),
  };
}
