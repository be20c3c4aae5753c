import * as fc from 'fast-check';
import { MemoryPhone } from '../storage/testing/memory';
import { selectBalances } from './balances';
import { MONTH_FIGURES, statementOf } from './statement';
import { anyHousehold } from './testing/anyHousehold';
import { household, naiveBalances } from './testing/household';

/** Forwards from the opening balance, with none of the app's code. Lines come back newest first. */
function naiveStatement({ id, openingBalance }, operations) {
  const units = (text) => BigInt(text.replace('.', ''));
  const rank = (each) => each.date + each.createdAt + each.id;
  const own = operations.filter((each) => !each.deleted && [each.accountId, each.targetAccountId].includes(id));
  const months = {};
  let balance = units(openingBalance);
  const lines = own
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))
    .map((each) => {
      const effect =
        each.accountId === id ? units(each.amount) * (each.type === 'income' ? 1n : -1n) : units(each.targetAmount);
      const month = (months[each.date.slice(0, 7)] ??= [balance, 0n, 0n, 0n]);
      month[effect > 0n ? 1 : 2] += effect;
      month[3] = balance += effect;
      return `${each.id} ${effect} ${balance}`;
    });
  return { lines: lines.reverse(), months };
}

const linesOf = ({ entries }) => entries.filter(({ kind }) => kind === 'line');

function expectToAgree(statement, naive, lineCount) {
  const lines = linesOf(statement).map(
    (line) => `${line.operation.id} ${line.effect.minor} ${line.balanceAfter.minor}`,
  );
  expect(lines).toEqual(naive.lines.slice(0, lineCount));
  expect(statement.whole).toBe(lines.length === naive.lines.length);
  for (const { month, figures } of statement.entries.filter((entry) => entry.figures)) {
    expect(MONTH_FIGURES.map((name) => String(figures[name].minor))).toEqual(naive.months[month].map(String));
  }
}

test('any window of a statement agrees with a forward calculation, which ends at the balance', async () => {
  const property = fc.asyncProperty(anyHousehold, fc.integer({ min: 1, max: 400 }), async (tables, window) => {
    const phone = await MemoryPhone.holding(tables);
    const whole = phone.ledger;
    await phone.restart();
    for (const subject of selectBalances(whole)) {
      const naive = naiveStatement(subject.account, tables.operations);
      for (const wanted of [window, Infinity]) {
        const statement = statementOf(whole.operations, subject, wanted);
        expectToAgree(statement, naive, wanted);
        expect(statement.entries.filter(({ kind, figures }) => kind === 'month' && !figures)).toEqual([]);
        const last = linesOf(statement)[0]?.balanceAfter ?? subject.balance;
        expect(String(last.minor)).toBe(naiveBalances(tables)[subject.account.id]);

        const atFirstPaint = statementOf(phone.ledger.operations, subject, wanted);
        expectToAgree(atFirstPaint, naive, atFirstPaint.lineCount);
      }
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 30 });
});

test('a month that has only partly loaded has lines but no figures', async () => {
  const phone = await MemoryPhone.holding(household({ operations: 1500, accounts: 1, days: 10 }));
  await phone.restart();
  const statement = statementOf(phone.ledger.operations, selectBalances(phone.ledger)[0], 50);
  expect(statement).toMatchObject({ lineCount: 50, whole: false });
  expect(statement.entries[0]).toEqual({ kind: 'month', month: '2027-03', figures: undefined });
});
