// Long work in slices, so that the screen stays alive, shows progress and can cancel it.

/** Called between slices with the share done, from 0 to 1. It rejects to cancel the work. */
export type Pace = (done: number) => Promise<void>;

export class Cancelled extends Error {}

const SLICE = 1000;

/** Lets touches and drawing have their turn. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The pace of one stage of a longer job, which covers the shares `from` to `to` of the whole. */
export function stageOf(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + (to - from) * done);
}

export async function mapInSlices<T, U>(
  items: readonly T[],
  pace: Pace,
  map: (item: T, position: number) => U,
): Promise<U[]> {
  const results: U[] = [];
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await pace(start / items.length);
    items.slice(start, start + SLICE).forEach((item, at) => results.push(map(item, start + at)));
  }
  return results;
}
