// A household's ledger, and the edits that its phones make at random.
import { deleteAccount, saveAccount } from '../../../ledger/accounts';
import { mergeCategory } from '../../../ledger/categories';
import { todayOn, type Command } from '../../../ledger/command';
import { selectReferenceCode } from '../../../ledger/currencies';
import { shiftDay } from '../../../ledger/days';
import { tablesOf } from '../../../ledger/ledger';
import { deleteOperations, saveOperation } from '../../../ledger/operations';
import { saveRate } from '../../../ledger/rates';
import { alive, type LedgerRecord, type Tables } from '../../../ledger/records';
import { changeReference } from '../../../ledger/referenceChange';
import { refuse } from '../../../ledger/refusal';
import { deleteTemplate, saveTemplate } from '../../../ledger/templates/editing';
import { confirmOccurrence, postDue, skipOccurrence } from '../../../ledger/templates/posting';
import { account, category, STAMPS, TODAY, typedOperation } from '../../../ledger/testing/samples';
import { deleteBill, postBill } from '../../../ledger/utilities/bills';
import { readingId } from '../../../ledger/utilities/consumption';
import { saveReading } from '../../../ledger/utilities/readings';

export const CODES = ['EUR', 'JPY', 'KWD'];

const reading = (date: string, value: string) => ({
  id: readingId('power', date),
  meterId: 'power',
  date,
  value,
  billed: false,
  ...STAMPS,
});

export const HOME: Partial<Tables> = {
  accounts: [account('Cash', 'EUR', '100.00'), account('Yen', 'JPY', '5000')],
  categories: ['Food', 'Home', 'Fun'].map((name) => category(name)),
  regions: [{ id: 'north', name: 'North', ...STAMPS }],
  premises: [{ id: 'flat', name: 'Flat', type: 'flat', regionId: 'north', ...STAMPS }],
  meters: [{ id: 'power', premisesId: 'flat', utility: 'electricity', name: 'Power', unit: 'kWh', ...STAMPS }],
  readings: [reading('2027-01-01', '10'), reading('2027-02-01', '60')],
  tariffs: [
    {
      id: 'tariff',
      regionId: 'north',
      utility: 'electricity',
      unitPrice: '0.2',
      standingCharge: '5',
      currencyCode: 'EUR',
      validFrom: '2027-01-01',
      ...STAMPS,
    },
  ],
};

/** It may be refused, as a user's edit may. */
export function anyEdit(random: (below: number) => number): Command {
  const pick = <T>(items: readonly T[]) => items[random(items.length)] ?? refuse('problems.gone');
  const oneOf = (records: readonly LedgerRecord[]) => pick(alive(records)).id;
  const number = () => String(1 + random(500));
  return (ledger, device) => {
    const { accounts, categories, operations, templates, bills } = tablesOf(ledger);
    const date = todayOn(device);
    const typed = () =>
      typedOperation({
        type: pick(['expense', 'income', 'transfer']),
        amount: number(),
        accountId: oneOf(accounts),
        categoryId: pick(categories).id,
        targetAccountId: oneOf(accounts),
        targetAmount: number(),
        date: shiftDay(date, -random(3)),
      });
    const daily = () =>
      ({
        ...typed(),
        frequency: 'daily',
        startDate: TODAY,
        endDate: pick(['', '', date]),
        autoPost: random(3) > 0,
      }) as const;
    const purse = () => ({
      name: `Purse ${number()}`,
      currencyCode: pick(CODES),
      openingBalance: number(),
      color: '#009688',
    });
    const rate = () => ({ rate: number(), inverted: random(2) > 0 });
    const onDue = (act: typeof skipOccurrence, { id, nextDue } = pick(alive(templates))) => act(id, nextDue);
    const read = (days: number) => ({
      meterId: 'power',
      date: shiftDay(TODAY, -days),
      value: String(200 - 10 * days + random(2)),
    });
    const bill = {
      premisesId: 'flat',
      accountId: 'cash',
      categoryId: 'home',
      from: '2027-01-01',
      to: date,
      date,
      paid: {},
    };

    return pick<() => Command>([
      () => saveOperation(typed()),
      () => saveOperation(typed()),
      () => saveOperation({ ...typed(), id: oneOf(operations) }),
      () => saveOperation({ ...typed(), id: oneOf(operations) }),
      () => deleteOperations([oneOf(operations)]),
      () => saveAccount({ ...purse(), id: pick([oneOf(accounts), '']) }),
      () => deleteAccount(oneOf(accounts)),
      () => mergeCategory(oneOf(categories), oneOf(categories)),
      () => saveRate({ currencyCode: pick(CODES), date, ...rate() }),
      () =>
        changeReference({
          from: selectReferenceCode(ledger),
          to: pick(CODES),
          rates: { EUR: rate(), JPY: rate(), KWD: rate() },
        }),
      () => saveTemplate(daily()),
      () => saveTemplate({ ...daily(), id: oneOf(templates) }),
      () => deleteTemplate(oneOf(templates)),
      () => postDue,
      () => onDue(pick([confirmOccurrence, skipOccurrence])),
      () => saveReading({ ...read(random(4)), replaced: false, oldFinalValue: '', newStartValue: '' }),
      () => postBill({ ...bill, combined: random(2) > 0 }),
      () => deleteBill(oneOf(bills)),
    ])()(ledger, device);
  };
}
