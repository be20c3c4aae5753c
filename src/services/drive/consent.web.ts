// Google's consent page in a browser. A web client cannot trade a code without a secret, so it gets the token directly.
import { AuthRequest, Prompt, ResponseType, TokenResponse } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Unreachable } from './drive';
import { agreedParams, grantOf, OAUTH, type Grant } from './google';

// Google sends its pop-up back to the app, which hands the answer to the window that opened it.
maybeCompleteAuthSession();

export const clientId: string = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';

export async function requireOnline(): Promise<void> {
  if (!navigator.onLine) throw new Unreachable();
}

export async function askConsent(scopes: string[]): Promise<Grant> {
  const request = new AuthRequest({
    clientId,
    redirectUri: location.origin,
    scopes,
    prompt: Prompt.SelectAccount,
    responseType: ResponseType.Token,
    usePKCE: false,
  });
  return grantOf(TokenResponse.fromQueryParams(agreedParams(await request.promptAsync(OAUTH))));
}
