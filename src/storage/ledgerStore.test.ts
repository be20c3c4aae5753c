import * as fc from 'fast-check';
import { selectBalances } from '../ledger/balances';
import { startLedger } from '../ledger/currencies';
import { tablesOf } from '../ledger/ledger';
import { movementInput } from '../ledger/movement';
import { deleteOperations, saveOperation } from '../ledger/operations';
import { newestFirst } from '../ledger/ordering';
import { indexById } from '../ledger/records';
import { household, naiveBalances } from '../ledger/testing/household';
import { account, typedOperation, unhurried } from '../ledger/testing/samples';
import { undo } from '../ledger/undo';
import { decodeHead, encodeHead, HEAD_KEY } from './head';
import { MemoryPhone } from './testing/memory';

const balancesOf = (ledger) =>
  Object.fromEntries(selectBalances(ledger).map((each) => [each.account.id, each.balance.minor.toString()]));
const listOf = (ledger) => ledger.operations.pages.flatMap((page) => page.live);
const pageKeys = (phone, table = 'operations') =>
  [...phone.disk.values.keys()].filter((key) => key.includes(`/${table}/`));
const coffee = (tables) => saveOperation(typedOperation({ amount: '3', accountId: tables.accounts[0].id }));

async function contentAfterRestart(phone) {
  await phone.restart();
  const firstPaint = balancesOf(phone.ledger);
  const { accounts, operations } = tablesOf(await phone.store.whole());
  return [firstPaint, accounts.length, operations.map(({ id, amount, note }) => id + amount + note).sort()];
}

test('balances and the list equal a naive calculation after any mix of add, edit, delete and restart', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('add', 'edit', 'delete', 'restart'), fc.nat()), {
    minLength: 10,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.constantFrom(1, 3, 400),
      fc.constantFrom(1, 398, 900),
      steps,
      async (seed, days, size, script) => {
        const { operations, ...others } = household({ seed, days, operations: size + script.length });
        const spare = operations.splice(size);
        const phone = await MemoryPhone.holding({ ...others, operations });
        const model = indexById(operations);
        for (const [step, draw] of script) {
          const { id, createdAt } = [...model.values()][draw % model.size];
          const fields = spare.pop();
          const input = { ...movementInput(fields, '.'), date: fields.date };
          if (step === 'restart') await phone.restart();
          if (step === 'delete') {
            await phone.store.run(deleteOperations([id]));
            model.set(id, { ...model.get(id), deleted: true });
          }
          if (step === 'edit') {
            await phone.store.run(saveOperation({ ...input, id }));
            model.set(id, { ...fields, id, createdAt });
          }
          if (step === 'add') {
            const [added] = (await phone.store.run(saveOperation(input))).change.operations;
            model.set(added.id, { ...fields, id: added.id, createdAt: added.createdAt });
          }
          expect(balancesOf(phone.ledger)).toEqual(naiveBalances({ ...others, operations: [...model.values()] }));
        }
        await phone.restart();
        const expected = [...model.values()].filter((each) => !each.deleted).sort(newestFirst);
        expect(listOf(await phone.store.whole()).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
        expect(balancesOf(phone.ledger)).toEqual(naiveBalances({ ...others, operations: expected }));
      },
    ),
    { seed: 4, numRuns: 40 },
  );
});

test('a kill at any write leaves the old ledger or the new one, and the new one once it was acknowledged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.boolean(), async (seed, restoring) => {
      const tables = household({ seed, operations: 700 });
      const edited = tables.operations
        .slice(0, 1 + (seed % 9))
        .map((each) => ({ ...each, note: 'edited', date: '2020-02-02' }));
      const change = { accounts: [account('New', 'EUR', '5.00')], operations: edited };
      const other = household({ seed: seed + 1, operations: 500 });
      const act = ({ store }) => (restoring ? store.replace(other, unhurried) : store.run(() => change));

      const phone = await MemoryPhone.holding(tables);
      const stored = new Map(phone.disk.values);
      const before = await contentAfterRestart(phone);
      await act(phone);
      const after = await contentAfterRestart(phone);
      expect(after).not.toEqual(before);

      for (let writes = 0; writes < 14; writes++) {
        phone.disk.values = new Map(stored);
        await phone.restart();
        phone.disk.writesLeft = writes;
        const saved = await act(phone).then(
          () => true,
          () => false,
        );
        await phone.restart();
        await phone.store.tidy();
        expect(await contentAfterRestart(phone)).toEqual(saved ? after : before);
        const named = Object.values(decodeHead(phone.disk.values.get(HEAD_KEY)).pages).flat();
        expect(phone.disk.values.size).toBe(named.length + 1);
      }
    }),
    { seed: 5, numRuns: 8 },
  );
});

test('a kill during the first launch leaves a first launch', async () => {
  for (const writes of [0, 1, 2, 3]) {
    const phone = new MemoryPhone();
    phone.disk.writesLeft = writes;
    await expect(phone.store.run(startLedger('EUR'))).rejects.toThrow('The write failed');
    await phone.restart();
    expect(phone.status).toBe('fresh');
  }
});

test('a save that finds the disk full changes nothing, and can be tried again', async () => {
  const tables = household({ operations: 10 });
  const phone = await MemoryPhone.holding(tables);
  phone.disk.capacityBytes = phone.disk.bytes();
  await expect(phone.store.run(coffee(tables))).rejects.toThrow('disk is full');
  expect(balancesOf(phone.ledger)).toEqual(naiveBalances(tables));
  phone.disk.capacityBytes = Infinity;
  await Promise.all([phone.store.run(coffee(tables)), phone.store.run(coffee(tables))]);
  await phone.restart();
  expect(listOf(phone.ledger)).toHaveLength(12);
});

test('20,000 operations with the longest notes survive a restart, in values of at most 256 KB', async () => {
  const tables = household({ operations: 20_000 });
  const operations = tables.operations.map((each) => ({ ...each, note: '語'.repeat(200) }));
  const phone = await MemoryPhone.holding({ ...tables, operations });
  await phone.restart();
  expect(listOf(await phone.store.whole())).toEqual(operations.sort(newestFirst));
  expect(Math.max(...[...phone.disk.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThanOrEqual(
    256 * 1024,
  );
});

test('at 100,000 operations, opening reads one page of them and a save writes one', async () => {
  const tables = household({ operations: 100_000 });
  const phone = await MemoryPhone.holding(tables);
  const tablesIn = (keys) => keys.map((key) => key.split('/')[2] ?? key);
  Object.assign(phone.disk, { readKeys: [], writtenKeys: [] });
  await phone.restart();
  expect(balancesOf(phone.ledger)).toEqual(naiveBalances(tables));
  await phone.store.run(coffee(tables));
  expect(tablesIn(phone.disk.readKeys)).toEqual([
    HEAD_KEY,
    'reference',
    'currencies',
    'rates',
    'accounts',
    'categories',
    'operations',
  ]);
  expect(tablesIn(phone.disk.writtenKeys)).toEqual(['operations', HEAD_KEY]);
});

const swapDigit = (values, key) =>
  values.set(
    key,
    values.get(key).replace(/\d(?=\D*$)/, (digit) => (digit === '1' ? '2' : '1')),
  );

test.each([
  ['start.wiped', (values) => values.clear()],
  ['start.wiped', (values) => values.delete(HEAD_KEY)],
  ['start.damagedIndex', (values) => swapDigit(values, HEAD_KEY)],
  ['start.damagedIndex', (values) => values.set(HEAD_KEY, '')],
  ['start.newerStorage', (values) => values.set(HEAD_KEY, `2${values.get(HEAD_KEY).slice(1)}`)],
  ['start.damagedPage', (values, pages) => swapDigit(values, pages[0])],
  ['start.missingPage', (values, pages) => values.delete(pages.at(-1))],
])('%s is reported, takes no save, and is set aside by a restore', async (fault, damage) => {
  const tables = household({ operations: 1000 });
  const phone = await MemoryPhone.holding(tables);
  damage(phone.disk.values, pageKeys(phone));
  const damaged = new Map(phone.disk.values);
  await phone.restart();
  await expect(phone.store.whole()).rejects.toThrow('start.unreadable');
  await expect(phone.store.run(coffee(tables))).rejects.toThrow('start.unreadable');
  expect(phone.store.state.getState()).toMatchObject({ status: 'unreadable', fault: { message: fault } });
  expect(phone.disk.values).toEqual(damaged);

  await phone.store.replace(tables, unhurried);
  await phone.restart();
  await phone.store.tidy();
  expect(listOf(await phone.store.whole())).toHaveLength(1000);
  expect([...phone.disk.values.values()]).toEqual(expect.arrayContaining([...damaged.values()].filter(Boolean)));
});

test('sums in the head that differ from the rows are rebuilt from the rows', async () => {
  const tables = household({ operations: 1000 });
  const phone = await MemoryPhone.holding(tables);
  phone.disk.values.set(HEAD_KEY, encodeHead({ ...decodeHead(phone.disk.values.get(HEAD_KEY)), tallies: [] }));
  await phone.restart();
  expect(balancesOf(await phone.store.whole())).toEqual(naiveBalances(tables));
});

test('undo takes back an add and a delete, but not what has changed since', async () => {
  const tables = household({ operations: 5 });
  const { store } = await MemoryPhone.holding(tables);
  await store.run(undo(await store.run(coffee(tables))));
  const deletion = await store.run(deleteOperations([tables.operations[0].id]));
  await store.run(undo(deletion));
  expect(balancesOf(await store.whole())).toEqual(naiveBalances(tables));
  await expect(store.run(undo(deletion))).rejects.toThrow('problems.changedSince');
});
