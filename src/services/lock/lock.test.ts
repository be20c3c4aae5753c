import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_PREFERENCES } from '../../ledger/backup/shapes';
import { startDraft } from '../../ledger/entry/draft';
import { Cancelled } from '../../ledger/pace';
import { account, STAMPS, tablesWith, unhurried } from '../../ledger/testing/samples';
import { LedgerStore } from '../../storage/ledgerStore';
import { backupText, keepAutomaticBackup, listAutomaticBackups } from '../backups/automatic';
import { repository } from '../device/repository';
import { shelf } from '../device/shelf';
import { signOutOfDrive } from '../drive/session';
import { editorMemory } from '../editorMemory';
import { currentLedger, device, store } from '../store';
import { checkPassword, secondsToWait } from './attempts';
import { restoreWithoutPassword } from './forgotten';
import { allowWidgetAmounts, removePassword, setPassword } from './password';
import { lockRecord } from './record';
import { lockAtLaunch, unlock, useLocked } from './session';
import { dropDeviceValues, PASSWORD, protect, resetPhone } from './testing/phone';

jest.mock('../drive/session');

let now = Date.parse('2027-03-15T12:00:00Z');
const backup = {
  exportedAt: STAMPS.updatedAt,
  tables: tablesWith({ accounts: [account('Other', 'EUR', '1.00')] }),
  preferences: DEFAULT_PREFERENCES,
};
const forget = () => restoreWithoutPassword(backup, unhurried, () => undefined);
const wait = () => secondsToWait(lockRecord.getState().password);
const lockedAfterRestart = () => lockAtLaunch().then(useLocked.getState);

async function guessWrong(times, check = unlock) {
  for (let tries = 0; tries < times; tries++) await expect(check('guess')).rejects.toThrow('lock.wrong');
}

async function secretBackups() {
  const found = [];
  for (const each of await listAutomaticBackups())
    if ((await shelf.read(each.name)).includes('Secret')) found.push(each);
  return found;
}

async function setUp() {
  jest.restoreAllMocks();
  jest.spyOn(device, 'now').mockImplementation(() => now++);
  await store.replace(tablesWith({ accounts: [account('Secret', 'EUR', '100.00')] }), unhurried);
  await resetPhone();
  await protect();
  await lockAtLaunch();
}

beforeEach(setUp);

describe('the password', () => {
  test('is stored only as SHA-256 over salt and password, and no backup holds that', async () => {
    const { salt, hash } = JSON.parse(await shelf.read('lock.json')).password;
    expect(hash).toBe(
      createHash('sha256')
        .update(salt + PASSWORD)
        .digest('hex'),
    );
    expect(String([await shelf.read('lock.json'), await repository.read(await repository.keys())])).not.toContain(
      PASSWORD,
    );
    expect(await backupText(currentLedger(), unhurried)).not.toMatch(new RegExp(`${salt}|${hash}`));
    await protect(PASSWORD, PASSWORD);
    expect(lockRecord.getState().password.salt).not.toBe(salt);
  });

  test('matches however the keyboard composes an accent', async () => {
    await unlock(PASSWORD.normalize('NFD'));
    expect(useLocked.getState()).toBe(false);
  });

  test('cannot be blank or mistyped the second time', async () => {
    await expect(protect(' ', PASSWORD)).rejects.toThrow('next: lock.empty');
    await expect(setPassword({ password: PASSWORD, next: 'a', repeated: 'b' })).rejects.toThrow(
      'repeated: lock.differs',
    );
  });

  test('is changed or removed only by whoever knows it, and the widget’s amounts go off with it', async () => {
    await allowWidgetAmounts(true);
    await guessWrong(1, (typed) => protect('new', typed));
    await guessWrong(1, removePassword);
    expect(await lockedAfterRestart()).toBe(true);
    await removePassword(PASSWORD);
    expect(await lockedAfterRestart()).toBe(false);
    expect(lockRecord.getState().widgetAmounts).toBe(false);
  });

  test.each([
    ['a wiped key-value store', dropDeviceValues],
    ['a damaged file', () => shelf.write('lock.json', '{"pass')],
    ['a lost file', () => shelf.remove('lock.json')],
  ])('outlives %s', async (_, damage) => {
    await damage();
    expect(await lockedAfterRestart()).toBe(true);
    await guessWrong(1);
    await unlock(PASSWORD);
    expect(useLocked.getState()).toBe(false);
  });

  test('keeps the app locked when no copy of it can be read', async () => {
    await Promise.all([dropDeviceValues(), shelf.write('lock.json', '{}')]);
    expect(await lockedAfterRestart()).toBe(true);
    await expect(unlock(PASSWORD)).rejects.toThrow('lock.unreadable');
    await forget();
    expect(await secretBackups()).toMatchObject([{ seal: { password: null } }]);
  });
});

describe('the wait', () => {
  test('follows every failure from the fifth on, across restarts, and a success clears the count', async () => {
    await guessWrong(4);
    await lockAtLaunch();
    expect(wait()).toBe(0);
    for (let failure = 5; failure <= 6; failure++) {
      await guessWrong(1);
      await lockAtLaunch();
      expect(wait()).toBe(30);
      now += 29_000;
      await expect(unlock(PASSWORD)).rejects.toThrow('lock.wait');
      now += 1000;
    }
    await unlock(PASSWORD);
    await guessWrong(4);
    expect(wait()).toBe(0);
  });

  test('is neither lifted nor stretched by a clock set back', async () => {
    await guessWrong(5);
    now -= 86_400_000;
    expect(wait()).toBe(30);
    now += 30_000;
    expect(wait()).toBe(0);
  });

  test('holds on a full disk', async () => {
    jest.spyOn(repository, 'write').mockRejectedValue(new Error('disk is full'));
    await guessWrong(5);
    expect(wait()).toBe(30);
  });

  test('starts where the count is unreadable', async () => {
    await AsyncStorage.setItem('device/lock-failures', '{');
    await lockAtLaunch();
    expect(wait()).toBe(30);
  });
});

describe('a forgotten password', () => {
  test('still guards the replaced ledger and its backups, which later backups do not push out', async () => {
    for (const reason of ['daily', 'restore', 'restore', 'restore'])
      await keepAutomaticBackup(currentLedger(), reason, unhurried);
    const old = lockRecord.getState().password;
    await forget();
    expect(await lockedAfterRestart()).toBe(false);
    for (let round = 0; round < 4; round++) {
      await keepAutomaticBackup(currentLedger(), 'daily', unhurried);
      await protect('mine now');
      await forget();
    }
    expect((await secretBackups()).map(({ seal }) => seal.password)).toEqual(Array(5).fill(old));
  });

  test('seals a backup that was still being written', async () => {
    const slow = Promise.withResolvers();
    const write = shelf.write;
    jest.spyOn(shelf, 'write').mockImplementation(async (name, text) => {
      if (name.includes('daily')) await slow.promise;
      return write(name, text);
    });
    const daily = keepAutomaticBackup(currentLedger(), 'daily', unhurried);
    await forget();
    slow.resolve();
    await daily;
    expect((await secretBackups()).map(({ seal }) => !!seal)).toEqual([true, true]);
  });

  test('cannot be guessed faster by entering a new password in between', async () => {
    const old = lockRecord.getState().password;
    await forget();
    await protect('mine now');
    await guessWrong(4, (typed) => checkPassword(old, typed));
    await unlock('mine now');
    await guessWrong(1, (typed) => checkPassword(old, typed));
    expect(secondsToWait(old)).toBe(30);
  });

  test('stays, with nothing sealed, when the restore is cancelled', async () => {
    await keepAutomaticBackup(currentLedger(), 'daily', unhurried);
    jest.spyOn(store, 'replace').mockRejectedValue(new Cancelled());
    await expect(forget()).rejects.toThrow(Cancelled);
    expect(await lockedAfterRestart()).toBe(true);
    expect(await secretBackups()).toMatchObject([{ seal: undefined }]);
  });

  test('exposes and loses nothing, whichever write the app is killed at', async () => {
    const outcomes = new Set();
    for (let allowed = 0, finished = false; !finished; allowed++) {
      await setUp();
      signOutOfDrive.mockClear();
      await editorMemory.update(() => ({
        draft: startDraft({ action: 'add' }, '', currentLedger(), device),
        lastAccountId: '',
      }));
      let left = allowed;
      for (const [owner, name] of [
        [shelf, 'write'],
        [repository, 'write'],
        [repository, 'commit'],
      ]) {
        const real = owner[name];
        jest
          .spyOn(owner, name)
          .mockImplementation((...args) => (left-- > 0 ? real(...args) : Promise.reject(new Error('killed'))));
      }
      finished = await forget().then(
        () => left >= 0,
        () => false,
      );

      const locked = await lockedAfterRestart();
      const [{ name }] = (await new LedgerStore(repository, shelf, device).whole()).accounts;
      const kept = await secretBackups();
      outcomes.add(`${name} ${locked ? 'locked' : 'open'}`);
      if (name !== 'Secret') expect(kept).toHaveLength(1);
      if (locked) continue;
      expect(kept[0].seal).toBeDefined();
      expect((await editorMemory.load()).draft).toBeNull();
      expect(signOutOfDrive).toHaveBeenCalled();
    }
    expect([...outcomes]).toEqual(['Secret locked', 'Other locked', 'Other open']);
  });
});
