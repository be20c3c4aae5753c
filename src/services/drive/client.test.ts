import { goOffline, google } from './testing/phoneWithGoogle';
import { Cancelled } from '../../ledger/pace';
import { errorText } from '../texts';
import { keepDriveBackup, listDriveBackups } from './backups';
import { googleDrive } from './client';
import { Overtaken, type Drive } from './drive';
import { isSignedIn, signInToDrive, signOutOfDrive } from './session';
import { FakeDrive } from './testing/fakeDrive';
import { driveError } from './testing/standIn';

const HIDDEN = { name: 'a.json', mime: 'application/json', space: 'appDataFolder' } as const;
const LIST = /^GET \/drive\/v3\/files\?/;
const UPLOAD = /^\w+ \/upload/;
const texts = () => google.files.map(({ text }) => text);
const messageOf = (work: Promise<unknown>) => work.then(() => 'it worked', errorText);

let drive: Drive;
let cancellation: AbortController;
const connect = async (patience = {}) =>
  googleDrive(await signInToDrive('drive'), cancellation.signal, {
    replyWithinMs: 60_000,
    firstPauseMs: 1,
    ...patience,
  });

beforeEach(async () => {
  await signOutOfDrive();
  cancellation = new AbortController();
  drive = await connect();
  google.log = [];
});

test('a file is created, found, replaced, downloaded and removed', async () => {
  const id = await drive.create(HIDDEN, '{"note":"crème чай 🍵"}\r\n');
  const [first] = await drive.list(HIDDEN);
  expect(await drive.download(first)).toBe('{"note":"crème чай 🍵"}\r\n');
  await drive.update(id, HIDDEN, '"€"');
  const [second] = await drive.list(HIDDEN);
  expect(second).toMatchObject({ id, bytes: 5 });
  expect(second.checksum).not.toBe(first.checksum);
  await drive.remove(id);
  expect(await drive.list(HIDDEN)).toEqual([]);
});

test('a listing follows every page and holds every file of the name', async () => {
  const quoted = { ...HIDDEN, name: "Ann's \\ file" };
  const ids = await Promise.all([...'12345'].map((text) => drive.create(quoted, text)));
  await drive.create(HIDDEN, 'another name');
  await drive.create({ ...quoted, space: 'drive' }, 'another space');
  expect((await drive.list(quoted)).map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(google.count(LIST)).toBe(3);
});

test('an incomplete search is never taken for an empty folder', async () => {
  google.fail(LIST, { body: { files: [], incompleteSearch: true } }, Infinity);
  await expect(drive.list(HIDDEN)).rejects.toThrow('drive.busy');
});

test('over 5 MB, counted in bytes, the upload is resumable, and one that is cut starts again', async () => {
  const id = await drive.create(HIDDEN, 'é'.repeat(3_000_000));
  google.fail(/^PUT/, 'cut');
  await drive.update(id, HIDDEN, 'ü'.repeat(3_000_000));
  expect(texts().map((text) => text === 'ü'.repeat(3_000_000))).toEqual([true]);
  expect([google.count(/^POST.*resumable/), google.count(/^PATCH.*resumable/)]).toEqual([1, 2]);
});

test('a 401 renews the token silently, again and again with the one refresh token', async () => {
  for (const renewals of [1, 2]) {
    google.accessTokens.clear();
    expect(await drive.account()).toEqual({ id: 'ann', email: 'ann@example.com' });
    expect([google.count(/\/token/), google.count(/oauth2/)]).toEqual([renewals, 0]);
  }
});

test('a second 401 signs out with a message', async () => {
  google.fail(LIST, driveError(401, 'authError'), Infinity);
  expect(await messageOf(drive.list(HIDDEN))).toBe('Your Google sign-in has expired. Sign in again.');
  expect([google.count(LIST), google.count(/\/token/), await isSignedIn()]).toEqual([2, 1, false]);
});

test('a renewal that cannot get through keeps the sign-in, and a revoked one ends it', async () => {
  google.accessTokens.clear();
  google.fail(/\/token/, 'cut', 2);
  expect([await messageOf(drive.list(HIDDEN)), await isSignedIn()]).toEqual(['Sync unavailable offline.', true]);
  google.refreshTokens.clear();
  await expect(drive.list(HIDDEN)).rejects.toThrow('drive.signInAgain');
  expect(await isSignedIn()).toBe(false);
});

test.each([
  [403, 'rateLimitExceeded'],
  [403, 'userRateLimitExceeded'],
  [429, 'tooManyRequests'],
  [500, 'backendError'],
  [503, 'backendError'],
])('%d %s is tried again, five times at most', async (status, reason) => {
  google.fail(UPLOAD, driveError(status, reason), 9);
  expect(await messageOf(drive.create(HIDDEN, 'first'))).toMatch(new RegExp(`busy.*${reason}`));
  expect(google.count(UPLOAD)).toBe(5);
  await drive.create(HIDDEN, 'second');
  expect(texts()).toEqual(['second']);
});

test.each([
  ['storageQuotaExceeded', 'Your Google Drive storage is full.'],
  ['domainPolicy', 'Google Drive refused: Drive apps are disabled.'],
  ['insufficientPermissions', 'tick every box'],
])('a 403 for %s shows its reason at once', async (reason, shown) => {
  google.fail(UPLOAD, driveError(403, reason, 'Drive apps are disabled.'));
  expect(await messageOf(drive.create(HIDDEN, 'text'))).toContain(shown);
  expect(texts()).toEqual([]);
});

test('a file that has gone since it was listed is told apart from other failures', async () => {
  await expect(drive.update('gone', HIDDEN, 'text')).rejects.toThrow(Overtaken);
});

test.each(['lost reply', 'cut'] as const)('a create makes exactly one file after a %s', async (fault) => {
  await drive.create(HIDDEN, 'namesake');
  google.fail(UPLOAD, fault);
  const id = await drive.create(HIDDEN, 'new');
  expect([texts(), id]).toEqual([['namesake', 'new'], google.files[1].id]);
});

test('a hang and airplane mode both give the offline message', async () => {
  google.fail(LIST, 'hang', Infinity);
  expect(await messageOf((await connect({ replyWithinMs: 50 })).list(HIDDEN))).toBe('Sync unavailable offline.');
  goOffline();
  expect(await messageOf(drive.account())).toBe('Sync unavailable offline.');
});

test.each(['hang', driveError(503, 'backendError')] as const)('cancelling ends a wait (%#)', async (fault) => {
  google.fail(LIST, fault);
  setTimeout(() => cancellation.abort(), 100);
  await expect((await connect({ firstPauseMs: 600_000 })).list(HIDDEN)).rejects.toThrow(Cancelled);
});

test("a hotel's sign-in page is not taken for Drive's answer", async () => {
  google.fail(LIST, { body: '<html>Welcome</html>' });
  await expect(drive.list(HIDDEN)).rejects.toThrow('drive.oddReply');
});

test('a file over 200 MB is refused before it is downloaded', async () => {
  const file = { id: 'large', bytes: 201 * 2 ** 20, checksum: '', modifiedAt: '' };
  expect([await messageOf(drive.download(file)), google.log]).toEqual(['The file is larger than 200 MB.', []]);
});

test('Drive keeps the latest ten backups', async () => {
  const fake = new FakeDrive();
  for (const text of 'abcdefghijkl') await keepDriveBackup(fake, text);
  expect((await Promise.all((await listDriveBackups(fake)).map(fake.download))).join('')).toBe('lkjihgfedc');
});
