// The state of a new bill. What the user has not set follows the ledger, so a reading or rate entered meanwhile counts.
import { useForm, type FieldBinding, type Form } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { selectAccountsById } from '../../ledger/accounts';
import { convert, selectRateBook } from '../../ledger/conversion';
import type { Period } from '../../ledger/filter/filter';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { amountText } from '../../ledger/money/money';
import { asTyped } from '../../ledger/money/parse';
import type { Premises } from '../../ledger/records';
import { suggestedPosting } from '../../ledger/utilities/billDefaults';
import type { BillInput } from '../../ledger/utilities/bills';
import {
  outcomesFor,
  paymentsFor,
  suggestedPeriod,
  type MeterOutcome,
  type Payment,
} from '../../ledger/utilities/charges';
import { device } from '../../services/store';

interface Values extends Pick<BillInput, 'accountId' | 'categoryId' | 'date' | 'combined'> {
  readonly period: Period;
  /** Amounts in the account's currency, each under the terms that it was typed for. */
  readonly typed: Readonly<Record<string, string>>;
}

interface BillDraft {
  readonly form: Form<Values>;
  readonly input: BillInput;
  readonly outcomes: readonly MeterOutcome[];
  /** The expenses whose tariff is not in the account's currency, `code`. */
  readonly exchanges: readonly (FieldBinding<string> & { payment: Payment; code: CurrencyCode })[];
}

export function useBillForm(premises: Premises): BillDraft {
  const ledger = useLedger((whole) => whole);
  const today = useToday();
  const form = useForm<Values>(() => ({ ...suggestedPosting(ledger, premises, today), period: {}, typed: {} }));
  const { period: chosen, typed, ...posting } = form.values;
  const period = { ...suggestedPeriod(ledger, premises.id, today), ...chosen };
  const outcomes = outcomesFor(ledger, premises, period);
  const code = selectAccountsById(ledger).get(posting.accountId)?.currencyCode;
  const exchanges = paymentsFor(outcomes, posting.combined).flatMap((payment) => {
    const { key, cost } = payment;
    if (!code || cost.code === code || cost.minor.isZero()) return [];
    const { total, missing } = convert(selectRateBook(ledger), [cost], code);
    const terms = [key, amountText(cost), cost.code, code].join(' ');
    const value = typed[terms] ?? (missing.length > 0 ? '' : asTyped(amountText(total), device.decimalMark));
    return { payment, code, value, onChange: (text: string) => form.change({ typed: { ...typed, [terms]: text } }) };
  });
  const paid = Object.fromEntries(exchanges.map(({ payment, value }) => [payment.key, value]));
  return { form, outcomes, exchanges, input: { ...posting, ...period, premisesId: premises.id, paid } };
}
