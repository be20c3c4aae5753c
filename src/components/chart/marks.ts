// The shapes that tell series apart where colour cannot.
import { symbol, symbolCircle, symbolSquare, symbolStar, symbolTriangle, type SymbolType } from 'd3-shape';
import type { IconName } from '../Icon';

export interface Mark {
  /** For the legend. */
  readonly icon: IconName;
  /** For the plot: an SVG path around the origin. */
  readonly path: string;
}

const AREA = 56;

function mark(icon: IconName, shape: SymbolType): Mark {
  return { icon, path: symbol(shape, AREA)() ?? '' };
}

const MARKS = [
  mark('ellipse', symbolCircle),
  mark('square', symbolSquare),
  mark('triangle', symbolTriangle),
  mark('star', symbolStar),
];

export function markAt(place: number): Mark {
  return MARKS[place % MARKS.length] as Mark;
}
