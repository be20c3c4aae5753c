// Seeded faults during every kind of change. FAULTS sets how many; the default keeps the test quick.
import { createHash } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';
import { selectBalances } from '../ledger/balances';
import { applyImport, FIRST_CHOICES, planImport } from '../ledger/csv/import';
import { readCsv } from '../ledger/csv/read';
import { tablesOf } from '../ledger/ledger';
import { deleteOperations, saveOperation } from '../ledger/operations';
import { household, seededRandom } from '../ledger/testing/household';
import { operation, STAMPS, testDevice, TODAY, typedOperation, unhurried } from '../ledger/testing/samples';
import { postBill } from '../ledger/utilities/bills';
import { homeWithWater } from '../ledger/utilities/testing/home';
import { FakeDrive } from '../services/drive/testing/fakeDrive';
import { exchange } from '../services/sync/exchange';
import { MemoryPhone } from './testing/memory';

const FAULTS = Number(process.env.FAULTS ?? 360);
const FAULTS_PER_LEDGER = 60;

function ledgerFor(seed) {
  const money = household({ seed, operations: 420 });
  const { regions, premises, meters, tariffs, readings } = homeWithWater();
  return { ...money, regions, premises, meters, tariffs, readings };
}

const sync = ({ store }, drive) => exchange({ drive, store, startedAt: STAMPS.updatedAt, pace: unhurried });

/** Each makes the action for one ledger. */
const ACTIONS = {
  save:
    async ({ accounts }) =>
    ({ store }) =>
      store.run(saveOperation(typedOperation({ amount: '3', accountId: accounts[0].id }))),
  'bulk edit':
    async ({ operations }) =>
    ({ store }) =>
      store.run(deleteOperations(operations.slice(0, 40).map(({ id }) => id))),
  bill:
    async ({ accounts, categories }) =>
    ({ store }) =>
      store.run(
        postBill({
          premisesId: 'flat',
          from: '2027-01-01',
          to: '2027-01-31',
          accountId: accounts[0].id,
          categoryId: categories[0].id,
          date: TODAY,
          combined: false,
          paid: {},
        }),
      ),
  import: async () => {
    const file = await readCsv(
      'date,type,amount,currency,account,category\n2019-01-25,expense,3.40,CHF,Purse,Ski\n2027-01-25,income,9,CHF,Purse,Tips',
      unhurried,
    );
    return async ({ store, device }) =>
      store.run(
        applyImport(await planImport(file, { ledger: await store.whole(), device, choices: FIRST_CHOICES }, unhurried)),
      );
  },
  restore: async (_, seed) => {
    const other = ledgerFor(seed + 1000);
    return ({ store }) => store.replace(other, unhurried);
  },
  sync: async (tables) => {
    const logged = ['2018-05-05', TODAY].map((date) => operation('5.00', tables.accounts[0].id, { date }));
    const drive = new FakeDrive();
    await sync(await MemoryPhone.holding({ ...tables, operations: [...tables.operations, ...logged] }), drive);
    return (phone) => sync(phone, drive);
  },
};

/** A phone whose clock and ids repeat on each start, so that the same action gives the same ledger. */
async function startOn({ disk, shelf }) {
  let serial = 0;
  const phone = new MemoryPhone(testDevice({ newId: () => `new-${serial++}` }));
  phone.disk.values = new Map(disk.values);
  phone.shelf.files = new Map(shelf.files);
  await phone.restart();
  return phone;
}

async function shownAfterRestart(phone) {
  phone.disk.capacityBytes = Infinity;
  await phone.restart();
  const firstPaint = selectBalances(phone.ledger).map(({ balance }) => String(balance.minor));
  const ledger = await phone.store
    .tidy()
    .then(() => phone.store.whole())
    .catch(() => undefined);
  return ledger
    ? createHash('md5')
        .update(stringify([firstPaint, tablesOf(ledger)]))
        .digest('hex')
    : phone.status;
}

function damage(values, random) {
  const key = [...values.keys()][random(values.size)];
  const text = values.get(key);
  const at = random(text.length);
  const kinds = [
    () => values.clear(),
    () => values.delete(key),
    () => values.set(key, text.slice(0, at)),
    () => values.set(key, text.slice(0, at) + (text[at] === '7' ? '8' : '7') + text.slice(at + 1)),
  ];
  kinds[random(kinds.length)]();
}

test.each(Object.keys(ACTIONS))(
  '%s: a fault loses nothing acknowledged, halves nothing, and damage is reported',
  async (name) => {
    const seen = new Set();
    for (let seed = 0; seed * FAULTS_PER_LEDGER * Object.keys(ACTIONS).length < FAULTS; seed++) {
      const random = seededRandom(seed + name.length);
      const tables = ledgerFor(seed);
      const stored = await MemoryPhone.holding(tables);
      const act = await ACTIONS[name](tables, seed);
      const sound = await startOn(stored);
      await act(sound);
      const [before, after] = [await shownAfterRestart(await startOn(stored)), await shownAfterRestart(sound)];
      expect(new Set([before, after, 'unreadable']).size).toBe(3);

      for (let fault = 0; fault < FAULTS_PER_LEDGER; fault++) {
        const kind = ['kill', 'full disk', 'damage before', 'damage after'][fault % 4];
        const phone = await startOn(stored);
        const { disk } = phone;
        if (kind === 'kill') disk.writesLeft = random(sound.disk.writtenKeys.length + 1);
        if (kind === 'full disk') disk.capacityBytes = disk.bytes() + random(disk.bytes() / 2);
        if (kind === 'damage before') damage(disk.values, random);
        const acknowledged = await act(phone).then(
          () => true,
          () => false,
        );
        if (kind === 'damage after') damage(disk.values, random);

        const due = acknowledged ? after : before;
        // Damage under a running app is either written over from memory, or found.
        const allowed = { 'damage after': ['unreadable'], 'damage before': [due, 'unreadable'] }[kind] ?? [due];
        expect(allowed).toContain(await shownAfterRestart(phone));
        seen.add(`${kind} ${acknowledged}`);
      }
    }
    expect([...seen]).toEqual(expect.arrayContaining(['kill false', 'full disk false', 'damage after true']));
  },
  1_200_000,
);
