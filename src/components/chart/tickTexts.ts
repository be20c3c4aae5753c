// The labels of a value axis. Millions and more are shortened, so that they leave the plot its width.
import { decimalText, dividedBy, fractionOf, type DecimalText } from '../../ledger/money/fraction';
import { showNumber } from '../../services/locale';
import { t } from '../../services/texts';

const UNITS = [
  ['trillions', '1000000000000'],
  ['billions', '1000000000'],
  ['millions', '1000000'],
] as const;

export function tickTexts(ticks: readonly DecimalText[]): string[] {
  for (const [unit, size] of UNITS) {
    const short = ticks.map((tick) => decimalText(dividedBy(fractionOf(tick), fractionOf(size))));
    const reachesOne = short.some((each) => !/^-?0/.test(each));
    if (reachesOne && !short.some((each) => /\.\d{3}/.test(each)))
      return short.map((each) => (each === '0' ? each : t(`reports.axis.${unit}`, { number: showNumber(each) })));
  }
  return ticks.map((tick) => showNumber(tick));
}
