// Google's addresses and scopes, and what a sign-in grants.
import type { AuthSessionResult, TokenResponse } from 'expo-auth-session';
import { z } from 'zod';
import { Cancelled } from '../../ledger/pace';
import { refuse } from '../../ledger/refusal';

export const API = 'https://www.googleapis.com';

export const OAUTH = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The scope that lets the app write in each space. */
export const SCOPES = { appDataFolder: `${API}/auth/drive.appdata`, drive: `${API}/auth/drive.file` };

export const GRANT_SHAPE = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  scopes: z.array(z.string()),
});

export type Grant = z.infer<typeof GRANT_SHAPE>;

/** The scopes are the reply's, since the user can untick one. */
export function grantOf({ accessToken, refreshToken, scope = '' }: TokenResponse): Grant {
  return { accessToken, refreshToken, scopes: scope.split(' ') };
}

/** What Google's consent page sent back, where the user agreed. */
export function agreedParams(result: AuthSessionResult): Record<string, string> {
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || result.params.error === 'access_denied') throw new Cancelled();
  return refuse('drive.signInRefused', { reason: String(result.error?.code) });
}
