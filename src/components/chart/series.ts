// What a chart shows, and the same in words.
import { compareFractions, fractionOf, type DecimalText } from '../../ledger/money/fraction';
import { t } from '../../services/texts';
import { markAt, type Mark } from './marks';

export interface Series {
  readonly id: string;
  readonly name: string;
  readonly color: string;
  /** One for each of the chart's steps; undefined leaves a gap. Only the geometry turns them into floats. */
  readonly values: readonly (DecimalText | undefined)[];
  /** Gets one of `values` exactly as it was given. */
  readonly showValue: (value: DecimalText) => string;
}

export interface ChartData {
  /** Days or months, oldest first. */
  readonly steps: readonly string[];
  /** For days that lie unevenly apart: each is drawn where it falls in time. Otherwise steps are evenly spaced. */
  readonly spacedByDate?: boolean;
  /** For quantities that are compared by size: the scale reaches zero. */
  readonly fromZero?: boolean;
  readonly showStep: (step: string) => string;
  readonly series: readonly Series[];
}

export interface StepFigures {
  readonly label: string;
  readonly figures: readonly { series: Series; mark: Mark; text: string }[];
}

export function figuresAt({ steps, showStep, series }: ChartData, at: number): StepFigures | undefined {
  const step = steps[at];
  if (step === undefined) return undefined;
  const figures = series.flatMap((each, place) => {
    const value = each.values[at];
    return value === undefined ? [] : { series: each, mark: markAt(place), text: each.showValue(value) };
  });
  return { label: showStep(step), figures };
}

/** The text alternative: where each series starts and ends, and its extremes. */
export function describeChart({ steps, showStep, series }: ChartData): string {
  const sentences = series.flatMap(({ name, values, showValue }) => {
    const points = steps.flatMap((step, at) => {
      const value = values[at];
      return value === undefined ? [] : { step, value, exact: fractionOf(value) };
    });
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return [];
    const extreme = (side: 1 | -1): string =>
      showValue(points.reduce((best, each) => (compareFractions(each.exact, best.exact) === side ? each : best)).value);
    return t(first === last ? 'accounts.chart.single' : 'accounts.chart.span', {
      name,
      first: showValue(first.value),
      firstLabel: showStep(first.step),
      last: showValue(last.value),
      lastLabel: showStep(last.step),
      lowest: extreme(-1),
      highest: extreme(1),
    });
  });
  return sentences.join(' ');
}
