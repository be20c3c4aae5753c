// Three phones edit and sync in a seeded order. SYNC_HISTORIES sets how many histories run.
import { readBackup } from '../../ledger/backup/read';
import type { Command, Receipt } from '../../ledger/command';
import { selectReferenceCode, startLedger } from '../../ledger/currencies';
import { alive, indexById, TABLE_NAMES, type LedgerRecord, type Tables } from '../../ledger/records';
import { attempt } from '../../ledger/refusal';
import { isUntouchedAutoPost, RANKS } from '../../ledger/templates/occurrence';
import { naiveBalances, seededRandom } from '../../ledger/testing/household';
import { unhurried } from '../../ledger/testing/samples';
import { Unreachable } from '../drive/drive';
import { anyEdit, CODES, HOME } from './testing/everydayEdits';
import { DAY_MS, inIdOrder, SyncingPhone, World } from './testing/syncingPhone';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 200);
const TURNS = 120;
const EXPECTED_FAILURE = /^(drive\.(offline|overtaken)|The write failed)$/;

/** What the histories have been through, so that a simulation which has gone tame fails. */
const met = new Set<string>();

/** Each call takes the phone's sync as far as the next call to Drive, or the next reply. */
function stepper(phone: SyncingPhone, failsNow: () => boolean) {
  let resume: (() => void) | undefined;
  let halted: () => void;
  phone.drive.onStep = async (step) => {
    await new Promise<void>((resolve) => {
      resume = resolve;
      halted();
    });
    if (!failsNow()) return;
    met.add(`failure ${step}`);
    throw new Unreachable();
  };
  let sync: Promise<unknown>;
  const noting = (error: Error) =>
    EXPECTED_FAILURE.test(error.message) ? met.add(error.message) : Promise.reject(error);
  return async function step() {
    const halt = new Promise<void>((resolve) => (halted = resolve));
    const waiting = resume;
    resume = undefined;
    if (waiting) waiting();
    else sync = phone.sync().catch(noting);
    await Promise.race([halt, sync]);
    return resume !== undefined;
  };
}

async function play(seed: number) {
  const random = seededRandom(seed);
  const world = new World();
  const phones = [0, random(DAY_MS), DAY_MS].map((aheadMs) => new SyncingPhone(world, aheadMs));
  const receipts: Receipt[] = [];
  const save = async (phone: SyncingPhone, command: Command) =>
    receipts.push(await phone.run((ledger, device) => attempt(() => command(ledger, device)) ?? {}));

  for (const phone of phones) await phone.run(startLedger(CODES[random(3)]));
  for (const phone of phones.slice(random(3))) await save(phone, () => HOME);
  const steps = phones.map((phone) => stepper(phone, () => random(25) === 0));
  for (let turn = 0; turn < TURNS; turn++) {
    const [which, draw] = [random(3), random(20)];
    const phone = phones[which];
    if (draw === 0) world.time += random(2 * DAY_MS);
    else if (draw < 9) await save(phone, anyEdit(random));
    else if (draw < 19) for (let left = random(4); left >= 0; left--) await steps[which]();
    else {
      // The app is killed while it saves what a sync has brought.
      phone.disk.writesLeft = random(3);
      while (await steps[which]());
      await phone.restart();
    }
    if (world.files.size > 1) met.add('two files');
  }

  for (const step of steps) while (await step());
  for (const phone of [...phones, ...phones]) {
    phone.drive.onStep = () => undefined;
    await phone.sync();
  }
  return { phones, receipts };
}

/** Judges by what the phones saved, with none of the merge's code. */
function expectEverySaveHonoured(result: Tables, receipts: Receipt[]) {
  // A currency's record holds nothing that the user typed, and a first launch's reference is no save.
  for (const name of TABLE_NAMES.filter((each) => each !== 'currencies')) {
    const saved = receipts.flatMap(({ change }): readonly LedgerRecord[] => change[name]);
    const kept = indexById<LedgerRecord>(result[name]);
    const ids = new Set(saved.map(({ id }) => id));
    if (name !== 'reference') expect(result[name].map(({ id }) => id)).toEqual([...ids].sort());
    for (const id of ids) {
      const versions = saved.filter((version) => version.id === id);
      const newest = versions.filter((version) => versions.every((other) => other.updatedAt <= version.updatedAt));
      const record = kept.get(id);
      if (record.deleted) met.add(`deleted ${name}`);
      if (record.updatedAt === RANKS.withdrawn) {
        met.add('withdrawn post');
        expect(newest.every(isUntouchedAutoPost)).toBe(true);
        continue;
      }
      expect(newest.map((version) => ({ ...version, nextDue: record.nextDue }))).toContainEqual(record);
      expect(record.deleted).toBe(newest.some((version) => version.deleted));
      const peers = newest.filter((version) => version.deleted === record.deleted);
      expect(peers.filter((version) => version.nextDue > record.nextDue)).toEqual([]);
    }
  }
}

async function check(seed: number) {
  const { phones, receipts } = await play(seed);
  const [file, ...doubles] = phones[0].drive.texts();
  const result = inIdOrder((await readBackup(file, unhurried)).tables);
  expect(doubles).toEqual([]);
  expect(file.match(/"isReference":true/g)).toHaveLength(1);
  expect(CODES).toContain(selectReferenceCode(result));
  expectEverySaveHonoured(result, receipts);

  const posts = alive(result.operations).filter(({ updatedAt }) => updatedAt < '2000');
  expect(new Set(posts.map(({ templateId, date }) => templateId + date)).size).toBe(posts.length);
  const moved = naiveBalances({
    ...result,
    accounts: result.accounts.map((each) => ({ ...each, openingBalance: '0' })),
  });
  for (const phone of phones) {
    await phone.restart();
    const { tallies } = phone.ledger.operations;
    expect(Object.fromEntries(result.accounts.map(({ id }) => [id, String(tallies.get(id)?.net ?? 0)]))).toEqual(moved);
    await phone.store.whole();
    expect(phone.tables).toEqual(result);
  }
}

test(
  `${HISTORIES} histories converge with no save lost, none doubled, no deletion undone and one reference`,
  async () => {
    for (let seed = 1; seed <= HISTORIES; seed++) {
      await check(seed).catch((cause) => Promise.reject(new Error(`History ${seed} failed`, { cause })));
    }
    const failures = ['list', 'download', 'create', 'update'].flatMap((call) => [
      `failure before ${call}`,
      `failure after ${call}`,
    ]);
    const deletions = ['operations', 'accounts', 'categories', 'templates', 'bills'].map((name) => `deleted ${name}`);
    const hazards = [...failures, ...deletions, 'two files', 'The write failed', 'withdrawn post'];
    expect(hazards.filter((hazard) => !met.has(hazard))).toEqual([]);
  },
  HISTORIES * 3000,
);
