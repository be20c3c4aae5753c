// The one way in which money becomes text on a screen.
import { createSelector } from 'reselect';
import { selectSymbols } from '../ledger/currencies';
import { layOutMoney } from '../ledger/money/layout';
import type { Money } from '../ledger/money/money';
import { numberStyle } from '../services/locale';
import { useLedger } from './useLedger';

/** `signed` puts a plus before a gain. */
export type ShowMoney = (money: Money, signed?: boolean) => string;

export const selectShowMoney = createSelector(
  [selectSymbols],
  (symbolOf): ShowMoney =>
    (money, signed) =>
      layOutMoney(money, symbolOf(money.code), numberStyle, signed),
);

export function useShowMoney(): ShowMoney {
  return useLedger(selectShowMoney);
}
