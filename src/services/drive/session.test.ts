import { goOffline, google } from './testing/phoneWithGoogle';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import app from '../../../app.json';
import { Cancelled } from '../../ledger/pace';
import { SCOPES } from './google';
import { isSignedIn, signInToDrive, signOutOfDrive } from './session';
import { vault } from './vault';

const consents = () =>
  google.log
    .filter((line) => line.includes('/o/oauth2'))
    .map((line) => Object.fromEntries(new URLSearchParams(line.split('?')[1])));

beforeEach(signOutOfDrive);

test('signing in asks once, with PKCE, for the hidden folder alone, and keeps the tokens in the secure store', async () => {
  await signInToDrive('appDataFolder');
  const token = await (await signInToDrive('appDataFolder')).current();
  expect(consents()).toMatchObject([
    {
      client_id: `${Platform.OS}-client`,
      redirect_uri: `${app.expo.android.package}:/oauthredirect`,
      scope: 'https://www.googleapis.com/auth/drive.appdata',
      code_challenge_method: 'S256',
    },
  ]);
  expect(app.expo.scheme).toContain(app.expo.android.package);
  expect(await vault.read()).toContain(token);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('the first CSV export asks for visible files, and unticking that leaves sync signed in', async () => {
  await signInToDrive('appDataFolder');
  google.unticked = SCOPES.drive;
  await expect(signInToDrive('drive')).rejects.toThrow('drive.unticked');
  await signInToDrive('appDataFolder');
  expect(consents().map(({ scope }) => scope)).toEqual([
    SCOPES.appDataFolder,
    `${SCOPES.appDataFolder} ${SCOPES.drive}`,
  ]);
});

test.each([
  ['closed', () => jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'cancel' }), Cancelled],
  ['dismissed', () => jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'dismiss' }), Cancelled],
  ['denied', () => (google.consentError = 'access_denied'), Cancelled],
  ['refused', () => (google.consentError = 'admin_policy_enforced'), 'drive.signInRefused'],
  ['unticked', () => (google.unticked = SCOPES.appDataFolder), 'drive.unticked'],
  ['offline', goOffline, 'drive.offline'],
])('a sign-in that is %s changes nothing', async (_, arrange, failure) => {
  arrange();
  await expect(signInToDrive('appDataFolder')).rejects.toThrow(failure);
  expect([await isSignedIn(), await vault.read()]).toEqual([false, null]);
});

test('signing out forgets the tokens and revokes nothing', async () => {
  await signInToDrive('appDataFolder');
  google.log = [];
  await signOutOfDrive();
  expect([await vault.read(), google.log]).toEqual([null, []]);
});

test('tokens that outlive an uninstall do not sign the new install in', async () => {
  await signInToDrive('appDataFolder');
  await AsyncStorage.clear();
  expect(await isSignedIn()).toBe(false);
});
