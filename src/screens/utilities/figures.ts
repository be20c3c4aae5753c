// Quantities, unit prices and periods as text.
import type { Day } from '../../ledger/days';
import { fixedText, fractionOf, roundTo, type DecimalText } from '../../ledger/money/fraction';
import { currencyInfo, type CurrencyCode } from '../../ledger/money/iso4217';
import type { MeterUnit } from '../../ledger/records';
import { showDay, showNumber } from '../../services/locale';
import { t } from '../../services/texts';

export function showQuantity(value: DecimalText, unit: MeterUnit): string {
  return `${showNumber(value)}\u00a0${t(`utilities.units.${unit}`)}`;
}

/** A price may be finer than its currency's minor unit, so it is not `Money`. It never shows fewer decimals. */
export function showPrice(price: DecimalText, code: CurrencyCode): string {
  const places = Math.max(currencyInfo(code).decimals, price.split('.')[1]?.length ?? 0);
  return `${showNumber(fixedText(roundTo(fractionOf(price), places), places))}\u00a0${code}`;
}

export function showPeriod(from: Day, to: Day): string {
  const oneYear = from.slice(0, 4) === to.slice(0, 4);
  return t('utilities.bill.period', { from: showDay(from, oneYear ? 'short' : 'full'), to: showDay(to) });
}
