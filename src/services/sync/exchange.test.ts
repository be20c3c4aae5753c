import { deleteAccount, saveAccount, selectAccounts } from '../../ledger/accounts';
import { mergeCategory } from '../../ledger/categories';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { tombstoneOf } from '../../ledger/command';
import { selectReferenceCode, startLedger } from '../../ledger/currencies';
import { deleteOperations, saveOperation } from '../../ledger/operations';
import { alive, type Tables, type Template } from '../../ledger/records';
import { changeReference } from '../../ledger/referenceChange';
import { overruling } from '../../ledger/sync/overrule';
import { postDue } from '../../ledger/templates/posting';
import { household, naiveBalances } from '../../ledger/testing/household';
import { account, category, operation, STAMPS, tablesWith, TODAY, typedOperation } from '../../ledger/testing/samples';
import { Unreachable } from '../drive/drive';
import { SYNC_FILE } from './exchange';
import { DAY_MS, SyncingPhone, World } from './testing/syncingPhone';

const CASH = account('Cash', 'EUR', '100.00');
const BARE = tablesWith({ accounts: [CASH] });
const MARKET = { ...BARE, operations: [operation('30.00', 'cash', { id: 'market' })] };
const RENT: Template = {
  id: 'rent',
  type: 'expense',
  amount: '500.00',
  accountId: 'cash',
  note: '',
  frequency: 'monthly',
  startDate: TODAY,
  nextDue: TODAY,
  autoPost: true,
  ...STAMPS,
};
const RENTING = { ...BARE, templates: [RENT] };

let world: World;
beforeEach(() => void (world = new World()));

const spend = (amount: string, id?: string) => saveOperation(typedOperation({ id, amount, accountId: 'cash' }));
const amounts = (...phones: SyncingPhone[]) =>
  phones.map(({ tables }) =>
    alive(tables.operations)
      .map(({ amount }) => parseInt(amount))
      .sort((a, b) => a - b)
      .join(),
  );
const references = (...phones: SyncingPhone[]) => phones.map(({ ledger }) => selectReferenceCode(ledger));

async function syncAll(...phones: SyncingPhone[]) {
  for (const phone of phones) await phone.sync();
}

async function twoPhones(tables: Tables, aheadMs = 0) {
  const [a, b] = [new SyncingPhone(world, aheadMs), new SyncingPhone(world)];
  await a.restore(tables);
  await syncAll(a, b, a);
  return [a, b];
}

/** Does `task` when the phone's next sync first comes to `step`. */
function at(phone: SyncingPhone, step: string, task: () => unknown) {
  let done = false;
  phone.drive.onStep = (reached) => reached === step && !done && (done = true) && task();
}

describe('merging', () => {
  test("an edit made after syncing a fast clock's record wins", async () => {
    const [a, b] = await twoPhones(MARKET, DAY_MS);
    await a.run(spend('31', 'market'));
    await syncAll(a, b);
    await b.run(spend('32', 'market'));
    await syncAll(b, a);
    expect(amounts(a, b)).toEqual(['32', '32']);
  });

  test('two phones that both post the rent make one operation', async () => {
    const [a, b] = await twoPhones(RENTING);
    await Promise.all([a.run(postDue), b.run(postDue)]);
    await syncAll(a, b, a);
    expect(amounts(a, b)).toEqual(['500', '500']);
  });

  test('a deleted rent stays deleted when another phone posts it later', async () => {
    const [a, b] = await twoPhones(RENTING);
    await a.run(postDue);
    await a.run(deleteOperations([a.tables.operations[0].id]));
    await b.run(postDue);
    await syncAll(a, b, a);
    expect(amounts(a, b)).toEqual(['', '']);
  });

  test('a deleted template goes from a phone that is weeks behind, with what it posted meanwhile', async () => {
    const [a, b] = await twoPhones(RENTING);
    await a.run(postDue);
    await a.run((ledger, device) => ({ templates: [tombstoneOf(ledger.templates[0], device)] }));
    world.time += 70 * DAY_MS;
    await b.run(postDue);
    await syncAll(b, a, b);
    expect([amounts(a, b), alive(a.ledger.templates), alive(b.ledger.templates)]).toEqual([['500', '500'], [], []]);
  });

  test('a deleted account that another phone has used shows as archived', async () => {
    const [a, b] = await twoPhones(BARE);
    await b.run(spend('7'));
    await a.run(deleteAccount('cash'));
    await syncAll(a, b, a);
    expect(selectAccounts(a.ledger)).toMatchObject([{ id: 'cash', archived: true }]);
  });

  test('an account with two currencies stops the sync', async () => {
    const [a] = await twoPhones(MARKET);
    await a.restore(tablesWith({ accounts: [account('Cash', 'JPY', '100')] }));
    await expect(a.sync()).rejects.toThrow('drive.currencyClash');
  });

  test('100,000 operations reach a second phone, and its edit comes back', async () => {
    const large = household({ operations: 100_000 });
    const [a, b] = [new SyncingPhone(world), new SyncingPhone(world)];
    await a.restore(large);
    await syncAll(a, b);
    await b.run(deleteOperations([large.operations[0].id]));
    await b.sync();
    expect((await a.sync()).received).toBe(1);
    const expected = naiveBalances({ ...large, operations: large.operations.slice(1) });
    expect([naiveBalances(a.tables), naiveBalances(b.tables)]).toEqual([expected, expected]);
  }, 300_000);
});

describe.each([
  ['EUR', 'USD'],
  ['USD', 'EUR'],
])('a ledger started in %s and a new phone started in %s', (kept, other) => {
  async function oldAndNew() {
    const [old, fresh] = [new SyncingPhone(world), new SyncingPhone(world)];
    await old.run(startLedger(kept));
    await old.run(() => ({ accounts: [CASH] }));
    await fresh.run(startLedger(other));
    return [old, fresh];
  }

  test("Drive's reference stands, also where the new phone has an account, until it is changed on purpose", async () => {
    const [old, fresh] = await oldAndNew();
    await fresh.run(() => ({ accounts: [account('Purse', other, '1.00')] }));
    await syncAll(old, fresh, old);
    expect(references(old, fresh)).toEqual([kept, kept]);
    await fresh.run(changeReference({ from: kept, to: other, rates: {} }));
    await syncAll(fresh, old);
    expect(references(old, fresh)).toEqual([other, other]);
  });

  test("the ledger's reference stands where the empty phone synced first", async () => {
    const [old, fresh] = await oldAndNew();
    await syncAll(fresh, old, fresh);
    expect(references(old, fresh)).toEqual([kept, kept]);
  });
});

describe('races', () => {
  test('crossed uploads of 5 and 7 make 12 on both after another sync', async () => {
    const [a, b] = await twoPhones(BARE);
    await Promise.all([a.run(spend('5')), b.run(spend('7'))]);
    at(a, 'before update', b.sync);
    await a.sync();
    expect(amounts(a, b)).toEqual(['5', '7']);
    await syncAll(b, a);
    expect(amounts(a, b)).toEqual(['5,7', '5,7']);
  });

  test("an upload that lands after this phone's download is merged, not overwritten", async () => {
    const [a, b] = await twoPhones(BARE);
    await Promise.all([a.run(spend('5')), b.run(spend('7'))]);
    at(a, 'after download', b.sync);
    await a.sync();
    expect(amounts(a)).toEqual(['5,7']);
  });

  test('an entry and an edit made during a sync survive it', async () => {
    const [a, b] = await twoPhones(MARKET);
    await b.run(spend('31', 'market'));
    await Promise.all([b.sync(), a.run(spend('1'))]);
    at(a, 'after update', () => Promise.all([a.run(spend('2')), a.run(spend('32', 'market'))]));
    await a.sync();
    expect(amounts(a)).toEqual(['1,2,32']);
  });

  test('two files of the name are merged into one', async () => {
    const [a, b] = [new SyncingPhone(world), new SyncingPhone(world)];
    await Promise.all([a.restore(BARE), a.run(spend('5')), b.restore(MARKET)]);
    at(a, 'before create', b.sync);
    await a.sync();
    expect(world.files.size).toBe(2);
    const third = new SyncingPhone(world);
    await third.sync();
    expect([amounts(third), world.files.size]).toEqual([['5,30'], 1]);
  });

  test('a file that has gone since it was listed is made anew', async () => {
    const [a] = await twoPhones(MARKET);
    at(a, 'before download', () => world.files.clear());
    await a.sync();
    expect(a.drive.texts()).toEqual([expect.stringContaining('"market"')]);
  });
});

describe('failures', () => {
  async function expectNoChange(arrange: (phone: SyncingPhone) => unknown, failure: string) {
    const [a, b] = await twoPhones(MARKET);
    await Promise.all([a.run(spend('5')), b.run(spend('7')), b.sync()]);
    await arrange(a);
    const before = [new Map(a.disk.values), a.drive.texts()];
    await expect(a.sync()).rejects.toThrow(failure);
    expect([a.disk.values, a.drive.texts()]).toEqual(before);
  }

  test.each([
    ['offline', 'drive.offline'],
    [401, 'drive.signInAgain'],
    [403, 'drive.full'],
  ] as const)('%s changes nothing', (failure, text) => expectNoChange(({ drive }) => (drive.failure = failure), text));

  test('an upload that fails leaves out what was downloaded', () =>
    expectNoChange((phone) => at(phone, 'before update', () => Promise.reject(new Unreachable())), 'drive.offline'));

  test.each([
    ['{"schemaVersion":1,"tab', 'drive.damaged; restore.cutOff'],
    ['', 'drive.damaged; restore.emptyFile'],
    ['{"schemaVersion":2}', 'restore.newerSchema'],
  ])('the sync file %j is never overwritten', (text, failure) =>
    expectNoChange(({ drive }) => drive.create(SYNC_FILE, text), failure),
  );

  test('a record that other phones could not read never reaches Drive', () =>
    expectNoChange(({ run }) => run(() => ({ operations: [operation('1.00', 'nowhere')] })), 'restore.brokenLink'));

  test('a phone with no ledger puts nothing on an empty Drive', async () => {
    await expect(new SyncingPhone(world).sync()).rejects.toThrow('drive.noLedger');
    expect(world.files.size).toBe(0);
  });
});

describe('after a restore', () => {
  async function restoreToWin(phone: SyncingPhone, backup: Tables) {
    const restoredAt = phone.stamp();
    await phone.restore(overruling(backup, phone.tables, restoredAt));
    return restoredAt;
  }

  test('newer changes merge back', async () => {
    const [a] = await twoPhones(MARKET);
    await Promise.all([a.run(spend('5')), a.run(spend('31', 'market')), a.sync()]);
    await a.restore(MARKET);
    await a.sync();
    expect(amounts(a)).toEqual(['5,31']);
  });

  test('a winning backup undoes earlier changes, seen here or not, and spares those made after the restore', async () => {
    const [a, b] = await twoPhones(MARKET);
    await Promise.all([a.run(spend('5')), a.sync()]);
    await Promise.all([b.run(spend('7')), b.run(deleteOperations(['market'])), b.sync()]);
    const restoredAt = await restoreToWin(a, MARKET);
    await Promise.all([a.run(spend('8')), b.run(spend('9')), b.sync()]);
    await a.sync(restoredAt);
    await b.sync();
    expect(amounts(a, b)).toEqual(['8,9,30', '8,9,30']);
  });

  test('a winning backup beats what a fast clock had stamped', async () => {
    const [fast, b] = await twoPhones(MARKET, DAY_MS);
    await Promise.all([fast.run(spend('5')), fast.run(spend('31', 'market'))]);
    await syncAll(fast, b);
    await b.sync(await restoreToWin(b, MARKET));
    await fast.sync();
    expect(amounts(fast, b)).toEqual(['30', '30']);
  });

  test('a winning backup keeps the rent that its own template would have posted since', async () => {
    const [a, b] = await twoPhones(RENTING);
    world.time += 40 * DAY_MS;
    await a.run(postDue);
    await a.run(spend('999', a.tables.operations[0].id));
    await syncAll(a, b);
    await a.sync(await restoreToWin(a, RENTING));
    await Promise.all([a.run(postDue), b.sync()]);
    expect(amounts(a, b)).toEqual(['500,500', '500,500']);
  });
});

test('what B logs in Café while A merges it into Food counts under Food on both', async () => {
  const [a, b] = await twoPhones({ ...BARE, categories: [category('Food'), category('Café', { id: 'cafe' })] });
  await a.run(mergeCategory('cafe', 'food'));
  await b.run(saveOperation(typedOperation({ amount: '25', accountId: 'cash', categoryId: 'cafe' })));
  await syncAll(a, b, a);
  for (const { tables } of [a, b]) {
    const [{ amount, categoryId }] = tables.operations;
    expect([amount, selectCategoryTree(tables).resolve(categoryId).name]).toEqual(['25.00', 'Food']);
  }
});

test('what B logs while A changes the account’s currency keeps its currency, and the opening balance counts once', async () => {
  const [a, b] = await twoPhones(BARE);
  await a.run(saveAccount({ ...CASH, currencyCode: 'USD' }));
  await b.run(spend('7'));
  await syncAll(a, b, a);
  const shown = selectAccounts(a.ledger).map(({ currencyCode, openingBalance }) => `${openingBalance} ${currencyCode}`);
  expect([shown.sort(), amounts(a)]).toEqual([['0.00 EUR', '100.00 USD'], ['7']]);
});
