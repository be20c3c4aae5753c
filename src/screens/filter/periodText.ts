// A period in words: its preset's name, or its dates.
import type { Day } from '../../ledger/days';
import type { Period } from '../../ledger/filter/filter';
import { presetOf } from '../../ledger/filter/periods';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';

export function periodText(period: Period, today: Day): string {
  const preset = presetOf(period, today);
  if (preset) return t(`operations.filter.presets.${preset}`);
  const [from = '', to = ''] = [period.from, period.to].map((day) => day && showDay(day));
  if (from === to) return from;
  return t(`operations.filter.${from && to ? 'between' : from ? 'since' : 'until'}`, { from, to });
}
