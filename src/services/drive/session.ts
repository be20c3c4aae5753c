// Signing in to Google Drive and out of it.
import { refreshAsync } from 'expo-auth-session';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { refuse } from '../../ledger/refusal';
import { DeviceValue } from '../../storage/deviceValue';
import { repository } from '../device/repository';
import { askConsent, clientId, requireOnline } from './consent';
import type { NewFile, Tokens } from './drive';
import { GRANT_SHAPE, OAUTH, SCOPES, type Grant } from './google';
import { askForToken } from './tokenEndpoint';
import { vault } from './vault';

/** Whether this build has a Google client id. */
export const driveConfigured: boolean = clientId !== '';

/** The iOS Keychain outlives an uninstall. Its tokens must not open the ledger on Drive to whoever reinstalls. */
const signedInHere = new DeviceValue(repository, 'drive-signed-in', z.boolean(), false);

/** Tokens that cannot be read cost only another sign-in. */
async function keptGrant(): Promise<Grant | undefined> {
  try {
    const text = (await signedInHere.load()) && (await vault.read());
    return text ? GRANT_SHAPE.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}

/** For screens. It is undefined until `isSignedIn` has looked. */
export const driveSession = createStore<{ signedIn?: boolean }>(() => ({}));

export async function isSignedIn(): Promise<boolean> {
  const signedIn = (await keptGrant()) !== undefined;
  driveSession.setState({ signedIn });
  return signedIn;
}

/** Forgets this device's tokens. Revoking them would sign out every phone. */
export async function signOutOfDrive(): Promise<void> {
  await signedInHere.update(() => false);
  driveSession.setState({ signedIn: false });
  await vault.clear();
}

const tokens: Tokens = {
  current: async () => (await keptGrant())?.accessToken ?? refuse('drive.signInAgain'),
  async renew() {
    const grant = await keptGrant();
    const refreshToken = grant?.refreshToken;
    const reply = refreshToken && (await askForToken(() => refreshAsync({ clientId, refreshToken }, OAUTH)));
    if (reply) await vault.write(JSON.stringify({ ...grant, accessToken: reply.accessToken }));
    else await signOutOfDrive();
    return tokens.current();
  },
  forget: signOutOfDrive,
};

/** Tokens that may write in `space`. Google's page opens only where the present ones may not. */
export async function signInToDrive(space: NewFile['space']): Promise<Tokens> {
  if ((await keptGrant())?.scopes.includes(SCOPES[space])) return tokens;
  await requireOnline();
  if (!driveConfigured) refuse('drive.notConfigured');
  const grant = await askConsent([...new Set([SCOPES.appDataFolder, SCOPES[space]])]);
  if (!grant.scopes.includes(SCOPES[space])) refuse('drive.unticked');
  await vault.write(JSON.stringify(grant));
  await signedInHere.update(() => true);
  driveSession.setState({ signedIn: true });
  return tokens;
}
