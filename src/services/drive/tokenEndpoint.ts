// Calls to Google's token endpoint, with its refusals told apart from a network failure.
import { TokenError, type TokenResponse } from 'expo-auth-session';
import { refuse } from '../../ledger/refusal';
import { reaching } from './network';

/** Undefined where Google no longer honours the code or refresh token, so that the user must sign in again. */
export async function askForToken(request: () => Promise<TokenResponse>): Promise<TokenResponse | undefined> {
  const reply = await reaching(() =>
    request().catch((error: unknown) => (error instanceof TokenError ? error : Promise.reject(error))),
  );
  if (!(reply instanceof TokenError)) return reply;
  return reply.code === 'invalid_grant' ? undefined : refuse('drive.signInRefused', { reason: reply.code });
}
