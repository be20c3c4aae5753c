// The date ranges that take one tap.
import { firstDayOf, lastDayOf, shiftDay, type Day } from '../days';
import type { Period } from './filter';

function whole(unit: 'month' | 'year', day: Day): Period {
  return { from: firstDayOf(unit, day), to: lastDayOf(unit, day) };
}

export const PRESETS = {
  always: () => ({ from: undefined, to: undefined }),
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: shiftDay(today, -1), to: shiftDay(today, -1) }),
  lastSevenDays: (today) => ({ from: shiftDay(today, -6), to: today }),
  thisMonth: (today) => whole('month', today),
  lastMonth: (today) => whole('month', shiftDay(today, -1, 'month')),
  thisYear: (today) => whole('year', today),
  lastYear: (today) => whole('year', shiftDay(today, -1, 'year')),
} satisfies Record<string, (today: Day) => Period>;

export type Preset = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as readonly Preset[];

/** A filter keeps days rather than a preset, so after midnight "Today" is truthfully called "Yesterday". */
export function presetOf({ from, to }: Period, today: Day): Preset | undefined {
  return PRESET_NAMES.find((name) => {
    const period = PRESETS[name](today);
    return period.from === from && period.to === to;
  });
}

export function isReversed({ from, to }: Period): boolean {
  return Boolean(from && to && from > to);
}
