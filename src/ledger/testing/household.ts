// A seeded household ledger of any size, and a naive second calculation of its balances.
import { fixedText } from '../money/fraction';
import { currencyInfo } from '../money/iso4217';
import { minorOf } from '../money/money';
import type { Operation, Tables } from '../records';
import { account, category, rate, STAMPS, tablesWith, TODAY } from './samples';

export interface HouseholdShape {
  operations: number;
  seed?: number;
  accounts?: number;
  /** The operations fall on this many days, up to `lastDay`. */
  days?: number;
  lastDay?: string;
  longNotes?: boolean;
}

const CODES = ['EUR', 'EUR', 'USD', 'JPY', 'KWD', 'GBP'];
const RATES = { USD: '0.92', JPY: '0.0062', KWD: '2.9871', GBP: '1.1735' };
const COLORS = ['#F44336', '#9C27B0', '#3F51B5', '#03A9F4', '#009688', '#8BC34A', '#FFC107', '#FF5722', '#607D8B'];
const SPENDING = 'Groceries Café Transport Rent Health Clothes Travel Gifts Phone Sport Books Pets'.split(' ');
const EARNING = ['Salary', 'Interest', 'Sales'];
const WORDS = 'market bakery coffee lunch taxi ticket pharmacy crème Müller чай weekly corner online store fuel'.split(
  ' ',
);

/** Whole numbers below a bound, the same for the same seed. */
export function seededRandom(seed: number): (below: number) => number {
  let state = (Math.abs(seed) * 7919 + 1) % 2147483647 || 1;
  return (below) => {
    state = (state * 48271) % 2147483647;
    return Math.floor((state / 2147483647) * below);
  };
}

export function household(shape: HouseholdShape): Tables {
  const { seed = 1, accounts: accountCount = 6, days = 3650, lastDay = TODAY, longNotes = false } = shape;
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]) => items[random(items.length)] as T;
  const newId = () =>
    'xx-x-4y-8y-xxx'.replace(/[xy]/g, (part) => (65536 + random(65536)).toString(16).slice(part === 'x' ? 1 : 2));
  const amountIn = (code: string, most: number) =>
    fixedText(minorOf(String(1 + random(most))), currencyInfo(code).decimals);

  const accounts = Array.from({ length: accountCount }, (_, at) => {
    const code = CODES[at % CODES.length] as string;
    return account(`${code} account ${at + 1}`, code, amountIn(code, 500_000), {
      id: newId(),
      color: pick(COLORS),
      sortOrder: at,
    });
  });
  const categories = [...SPENDING, ...EARNING].map((name, at) =>
    category(name, {
      id: newId(),
      kind: EARNING.includes(name) ? 'income' : 'expense',
      color: pick(COLORS),
      sortOrder: at,
    }),
  );
  const ofKind = { expense: categories.slice(0, SPENDING.length), income: categories.slice(SPENDING.length) };

  const operations = Array.from({ length: shape.operations }, (): Operation => {
    const [from, to] = [pick(accounts), pick(accounts)];
    const createdAt = new Date(Date.parse(lastDay) - random(days) * 86_400_000 + random(36_000_000)).toISOString();
    const note = Array.from({ length: longNotes ? 40 : random(4) }, () => pick(WORDS))
      .join(' ')
      .slice(0, 200)
      .trim();
    const shared = {
      id: newId(),
      accountId: from.id,
      date: createdAt.slice(0, 10),
      note,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
    const draw = random(10);
    const amount = amountIn(from.currencyCode, draw === 1 ? 80_000 : 10_000);
    if (draw === 0 && from !== to) {
      const targetAmount = from.currencyCode === to.currencyCode ? amount : amountIn(to.currencyCode, 10_000);
      return { ...shared, type: 'transfer', amount, targetAccountId: to.id, targetAmount };
    }
    const type = draw === 1 ? 'income' : 'expense';
    return { ...shared, type, amount, categoryId: pick(ofKind[type]).id };
  });

  return tablesWith({
    currencies: [...new Set(CODES)].map((id) => ({ id, symbol: currencyInfo(id).symbol, ...STAMPS })),
    rates: Object.entries(RATES).map(([code, value]) => rate(code, value)),
    accounts,
    categories,
    operations,
  });
}

/** Each account's balance in minor units, by the specification's formula and with none of the app's code. */
export function naiveBalances({
  accounts,
  operations,
}: Pick<Tables, 'accounts' | 'operations'>): Record<string, string> {
  const units = (text = '0') => BigInt(text.replace('.', ''));
  return Object.fromEntries(
    accounts.map(({ id, openingBalance }) => {
      let balance = units(openingBalance);
      for (const each of operations) {
        if (each.deleted) continue;
        if (each.accountId === id) balance += each.type === 'income' ? units(each.amount) : -units(each.amount);
        if (each.targetAccountId === id) balance += units(each.targetAmount);
      }
      return [id, String(balance)];
    }),
  );
}
