// Google's consent page on a phone: the code flow with PKCE, and no secret.
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';
import { refuse } from '../../ledger/refusal';
import { agreedParams, API, grantOf, OAUTH, type Grant } from './google';
import { reaching } from './network';
import { askForToken } from './tokenEndpoint';

export const clientId: string =
  Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }) ?? '';

/** The package name, which app.json lists as a scheme, and one slash. */
const redirectUri = 'app.tallyhouse.ledger:/oauthredirect';

/** Any reply will do, also the refusal that a call without a token gets. */
export async function requireOnline(): Promise<void> {
  await reaching((signal) => fetch(`${API}/drive/v3/about`, { method: 'HEAD', signal }));
}

export async function askConsent(scopes: string[]): Promise<Grant> {
  const request = new AuthRequest({ clientId, redirectUri, scopes, prompt: Prompt.SelectAccount });
  const { code = '' } = agreedParams(await request.promptAsync(OAUTH));
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const reply = await askForToken(() => exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, OAUTH));
  return grantOf(reply ?? refuse('drive.signInAgain'));
}
