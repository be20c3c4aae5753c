// Checks the store's balances and converted totals against hledger, to the minor unit, on generated ledgers.
import { execFileSync } from 'node:child_process';
import { eachLeg, selectBalances, selectTotal } from '../src/ledger/balances';
import { convert, selectRateBook, type DatedMoney } from '../src/ledger/conversion';
import { shiftDay } from '../src/ledger/days';
import type { Ledger } from '../src/ledger/ledger';
import { currencyInfo } from '../src/ledger/money/iso4217';
import { amountText, type Money } from '../src/ledger/money/money';
import { movementInput } from '../src/ledger/movement';
import { deleteOperations, saveOperation } from '../src/ledger/operations';
import { saveRate, type RateInput } from '../src/ledger/rates';
import type { Account, Operation } from '../src/ledger/records';
import { household, seededRandom, type HouseholdShape } from '../src/ledger/testing/household';
import { tablesWith, TODAY } from '../src/ledger/testing/samples';
import { MemoryPhone } from '../src/storage/testing/memory';

type Trial = HouseholdShape & { seed: number; reference: string };

/** What the user entered, kept apart from the store, so that hledger never sees the store's version of it. */
interface Entered {
  reference: string;
  accounts: readonly Account[];
  operations: Operation[];
  rates: RateInput[];
}

const TRIALS: Trial[] = [
  { seed: 1, operations: 300, reference: 'EUR' },
  { seed: 2, operations: 2_000, reference: 'JPY', days: 30 },
  { seed: 3, operations: 5_000, reference: 'KWD', accounts: 100 },
  { seed: 4, operations: 20_000, reference: 'USD' },
];
const IN_EUROS: Record<string, number> = { EUR: 1, USD: 0.92, JPY: 0.0062, KWD: 2.98, GBP: 1.17 };
const EDITS = 90;
const RATE_DAYS = 120;
const PRINTED_PLACES = 30;

/** Restores a household, then adds, edits and deletes operations and types ten years of rates, as a user would. */
async function enter(trial: Trial): Promise<[MemoryPhone, Entered]> {
  const { reference } = trial;
  const random = seededRandom(trial.seed);
  const { accounts, categories, operations: restored } = household(trial);
  const phone = await MemoryPhone.holding(tablesWith({ accounts, categories, operations: restored }, reference));

  const operations = restored.slice(EDITS);
  for (const [at, operation] of restored.slice(0, EDITS).entries()) {
    if (at % 3 === 0) {
      await phone.store.run(deleteOperations([operation.id]));
      continue;
    }
    const asCopy = at % 3 === 1;
    const amount = operation.type === 'transfer' ? operation.amount : `${1 + random(999)}${operation.amount}`;
    const changed = { ...operation, amount, date: shiftDay(TODAY, -random(3650)) };
    const id = asCopy ? undefined : operation.id;
    await phone.store.run(saveOperation({ ...movementInput(changed, '.'), id, date: changed.date }));
    operations.push(changed, ...(asCopy ? [operation] : []));
  }

  const rates: RateInput[] = [];
  const foreign = Object.keys(IN_EUROS).filter((code) => code !== reference);
  for (const [place, currencyCode] of foreign.entries()) {
    // One direction for each currency, since hledger prefers an old direct price to a newer reverse one.
    const inverted = place % 2 === 0;
    for (let at = 0; at < RATE_DAYS; at++) {
      const worth = (IN_EUROS[currencyCode]! / IN_EUROS[reference]!) * (0.8 + random(4000) / 10_000);
      const rate = (inverted ? 1 / worth : worth).toPrecision(6);
      rates.push({ currencyCode, rate, inverted, date: shiftDay(TODAY, -31 * at - random(30)) });
    }
  }
  for (const rate of rates) await phone.store.run(saveRate(rate));
  return [phone, { reference, accounts, operations, rates }];
}

function journalOf({ reference, accounts, operations, rates }: Entered): string {
  const codes = new Map(accounts.map(({ id, currencyCode }) => [id, currencyCode]));
  const posting = (id: string, amount: string): string => `  assets:${id}  ${amount} ${codes.get(id)}\n`;
  const prices = rates.map(({ date, currencyCode: code, rate, inverted }) =>
    inverted ? `P ${date} ${reference} ${rate} ${code}` : `P ${date} ${code} ${rate} ${reference}`,
  );
  const openings = accounts.map(
    ({ id, openingBalance }) => `2000-01-01 opening\n${posting(id, openingBalance)}  equity`,
  );
  const entries = operations.map(({ date, type, accountId, amount, targetAccountId, targetAmount }) => {
    const source = posting(accountId, type === 'income' ? amount : `-${amount}`);
    const target = targetAccountId && targetAmount ? posting(targetAccountId, targetAmount) : '';
    return `${date} ${type}\n${source}${target}  equity`;
  });
  return [...prices, ...openings, ...entries, ''].join('\n\n');
}

/** hledger's balance report as account name to number. */
function balanceReport(journal: string, ...options: string[]): Map<string, string> {
  const command = ['-f', '-', 'balance', 'assets', '--empty', '--output-format', 'csv', ...options];
  const report = execFileSync('hledger', command, { input: journal, encoding: 'utf8' });
  return new Map([...report.matchAll(/^"(.+)","(-?[\d.]+)(?: \w+)?"/gm)].map(([, name, number]) => [name!, number!]));
}

/** hledger rounds a half to even, so it prints many places and the half is rounded away from zero here. */
function minorUnits(number: string, code: string): bigint {
  const [whole = '', decimals = ''] = number.replace('-', '').split('.');
  const places = currencyInfo(code).decimals + 1;
  const size = (BigInt(whole + decimals.padEnd(places, '0').slice(0, places)) + 5n) / 10n;
  return number.startsWith('-') ? -size : size;
}

function sumAtRatesOfTheDay(ledger: Ledger): Money {
  const codes = new Map(ledger.accounts.map(({ id, currencyCode }) => [id, currencyCode]));
  const legs: DatedMoney[] = [];
  for (const operation of ledger.operations.pages.flatMap((page) => page.live)) {
    eachLeg(operation, (id, minor) => legs.push({ minor, code: codes.get(id)!, day: operation.date }));
  }
  return convert(selectRateBook(ledger), legs).total;
}

async function agrees(trial: Trial): Promise<boolean> {
  const { reference } = trial;
  const [phone, entered] = await enter(trial);
  const journal = journalOf(entered);
  const balances = balanceReport(journal);
  const style = `--commodity-style=1.${'0'.repeat(PRINTED_PLACES)} ${reference}`;
  const total = (when: string, ...query: string[]): string | undefined =>
    balanceReport(journal, style, `--value=${when},${reference}`, ...query).get('total');

  const figures: [label: string, ours: Money, theirs: string | undefined][] = [];
  await phone.restart();
  const stages = { 'at first paint': phone.ledger, 'once loaded': await phone.store.whole() };
  for (const [stage, ledger] of Object.entries(stages)) {
    for (const { account, balance } of selectBalances(ledger)) {
      figures.push([`${account.name} ${stage}`, balance, balances.get(`assets:${account.id}`)]);
    }
    figures.push([`Total ${stage}`, selectTotal(ledger).total, total(TODAY)]);
  }
  figures.push([
    'Operations at the rates of their days',
    sumAtRatesOfTheDay(phone.ledger),
    total('then', 'not:desc:opening'),
  ]);

  const wrong = figures.filter(
    ([, ours, theirs]) => !theirs || String(minorUnits(theirs, ours.code)) !== String(ours.minor),
  );
  console.log(
    `${trial.operations} operations in ${reference}: ${figures.length - wrong.length} of ${figures.length} figures agree`,
  );
  for (const [label, ours, theirs] of wrong) console.log(`  ${label}: ${amountText(ours)} here, ${theirs} in hledger`);
  return wrong.length === 0;
}

async function main(): Promise<void> {
  console.log(execFileSync('hledger', ['--version'], { encoding: 'utf8' }).trim());
  for (const trial of TRIALS) if (!(await agrees(trial))) process.exitCode = 1;
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'ENOENT' ? 'hledger is not installed. On Debian: apt-get install hledger' : error);
  process.exitCode = 1;
});
