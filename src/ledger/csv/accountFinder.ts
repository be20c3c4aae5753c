// Finds the accounts that a file's rows name, and makes those that the ledger lacks.
import { suggestedSwatch } from '../../styles/colors';
import { selectActiveAccounts } from '../accounts';
import { nextVersion, type Device } from '../command';
import { selectCurrencyCodes, selectSymbols } from '../currencies';
import type { Ledger } from '../ledger';
import { MAX_IMPORTED_NAMES } from '../limits';
import { currencyInfo, type CurrencyCode } from '../money/iso4217';
import { amountText, ZERO } from '../money/money';
import { nextSortOrder } from '../ordering';
import { mapInSlices, stageOf, type Pace } from '../pace';
import { indexById, type Account } from '../records';
import { refuse } from '../refusal';
import { checkName } from '../text';
import { accountKey, accountsAsNamed, splitCurrency } from './accountCells';
import { isSameNumber } from './amounts';
import { excerpt, nameKey, readCell, type FileRow } from './columns';
import { answerTo, type Answers } from './questions';
import type { CsvFile } from './read';

export interface AccountFinder {
  readonly sourceOf: (row: FileRow) => Account;
  readonly targetOf: (row: FileRow, source: Account) => Account;
  readonly made: readonly Account[];
}

interface Named {
  readonly name: string;
  readonly code?: CurrencyCode;
}

const nameIn = (cell: string): string => (cell ? checkName(cell) : refuse('csv.emptyCell'));

const keepsCurrency = ({ amount, targetAmount }: FileRow): boolean =>
  !targetAmount || isSameNumber(amount, targetAmount);

export async function accountFinder(
  { rows, columns }: CsvFile,
  { ledger, device, answers }: { ledger: Ledger; device: Device; answers: Answers },
  pace: Pace,
): Promise<AccountFinder> {
  const present = accountsAsNamed(ledger);
  const byId = indexById(present);
  const byKey = new Map(present.map((account) => [accountKey(account.name, account.currencyCode), account]));
  const active = selectActiveAccounts(ledger);
  const codesInUse = selectCurrencyCodes(ledger);
  const bySymbol = new Map(codesInUse.map((code) => [selectSymbols(ledger)(code), code]));
  const firstPlace = nextSortOrder(ledger.accounts);
  const made: Account[] = [];

  // The currencies that each name is known in, from the ledger and from anywhere in the file.
  const known = new Map<string, readonly CurrencyCode[]>();
  const codesOf = (name: string): readonly CurrencyCode[] => known.get(nameKey(name)) ?? [];
  const learn = ({ name, code }: Named): void => {
    if (code && !codesOf(name).includes(code)) known.set(nameKey(name), [...codesOf(name), code]);
  };
  const oneOf = (among: readonly CurrencyCode[], subject: string): CurrencyCode =>
    (among.length === 1 && among[0]) || answerTo({ about: 'currency', subject, among }, answers);

  const accountFor = (name: string, code: CurrencyCode): Account => {
    const found = byKey.get(accountKey(name, code));
    if (found) return found;
    if (byKey.size >= MAX_IMPORTED_NAMES) refuse('csv.tooManyAccounts', { max: MAX_IMPORTED_NAMES });
    const account: Account = {
      ...nextVersion(undefined, device),
      name,
      currencyCode: code,
      openingBalance: amountText({ minor: ZERO, code }),
      color: suggestedSwatch(byKey.size),
      archived: false,
      sortOrder: firstPlace + made.length,
    };
    made.push(account);
    byKey.set(accountKey(name, code), account);
    learn({ name, code });
    return account;
  };

  const namedSource = (row: FileRow): Named => {
    const code = readCell(
      row,
      'currency',
      (cell) => cell && (bySymbol.get(cell) ?? currencyInfo(excerpt(cell).toUpperCase()).code),
    );
    if (columns.includes('account')) return { name: readCell(row, 'account', nameIn), code };
    const among = active.filter(({ currencyCode }) => !code || currencyCode === code);
    const answer =
      (active.length === 1 && among[0]?.id) || answerTo({ about: 'account', subject: code, among }, answers);
    const chosen = byId.get(answer);
    return { name: chosen?.name ?? answer, code: chosen?.currencyCode ?? code };
  };
  const namedTarget = (row: FileRow): Named =>
    readCell(row, 'targetAccount', (cell) => {
      const { name, code } = splitCurrency(cell);
      return { name: nameIn(name), code };
    });

  const sourceOf = (row: FileRow): Account => {
    const { name, code } = namedSource(row);
    if (code) return accountFor(name, code);
    const codes = codesOf(name);
    return accountFor(name, oneOf(codes.length === 0 && codesInUse.length === 1 ? codesInUse : codes, name));
  };
  const targetOf = (row: FileRow, source: Account): Account => {
    const { name, code } = namedTarget(row);
    if (code) return accountFor(name, code);
    const codes = codesOf(name);
    const sameCurrency = keepsCurrency(row) && nameKey(name) !== nameKey(source.name);
    const fitting = codes.filter((each) => (each === source.currencyCode) === sameCurrency);
    return accountFor(name, oneOf(fitting.length > 0 ? fitting : codes, name));
  };

  for (const { name, currencyCode } of present) learn({ name, code: currencyCode });
  await mapInSlices(rows, stageOf(pace, 0, 0.8), (row) => {
    learn(namedSource(row));
    if (row.targetAccount) learn(namedTarget(row));
  });
  // An account that only ever receives has the currency of one that sent it an unchanged amount.
  await mapInSlices(rows, stageOf(pace, 0.8, 1), (row) => {
    const name = row.targetAccount && namedTarget(row).name;
    if (name && codesOf(name).length === 0 && keepsCurrency(row)) learn({ name, code: sourceOf(row).currencyCode });
  });
  return { sourceOf, targetOf, made };
}
