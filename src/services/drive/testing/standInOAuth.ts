// The sign-in half of the Google stand-in: a consent page that answers at once, and the token endpoint.
import { createHash, randomUUID } from 'node:crypto';

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: object | string;
}

interface Granted {
  user: string;
  scope: string;
}

export class StandInOAuth {
  /** Who signs in next, and what they do on the consent page. */
  user = 'ann';
  consentError: string | undefined;
  unticked: string | undefined;
  readonly accessTokens = new Map<string, Granted>();
  readonly refreshTokens = new Map<string, Granted>();
  private readonly codes = new Map<string, { granted: Granted; asked: URLSearchParams }>();

  consent(asked: URLSearchParams): Answer {
    if (!asked.get('client_id')) return { status: 400, body: 'invalid_client' };
    const scopes = asked.get('scope')!.split(' ');
    const granted = { user: this.user, scope: scopes.filter((each) => each !== this.unticked).join(' ') };
    const implicit = asked.get('response_type') === 'token';
    const code = randomUUID();
    this.codes.set(code, { granted, asked });
    const agreed = implicit ? this.issue(granted) : { code };
    const params = new URLSearchParams({
      state: asked.get('state')!,
      ...(this.consentError ? { error: this.consentError } : agreed),
    });
    return { status: 302, headers: { Location: `${asked.get('redirect_uri')}${implicit ? '#' : '?'}${params}` } };
  }

  token(form: URLSearchParams): Answer {
    const refused = { status: 400, body: { error: 'invalid_grant' } };
    if (form.get('grant_type') === 'refresh_token') {
      const granted = this.refreshTokens.get(form.get('refresh_token')!);
      return granted ? { body: this.issue(granted) } : refused;
    }
    const issued = this.codes.get(form.get('code')!);
    this.codes.delete(form.get('code')!);
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    if (issued?.asked.get('code_challenge') !== challenge) return refused;
    if (['client_id', 'redirect_uri'].some((name) => issued.asked.get(name) !== form.get(name))) return refused;
    const refresh_token = randomUUID();
    this.refreshTokens.set(refresh_token, issued.granted);
    return { body: { ...this.issue(issued.granted), refresh_token } };
  }

  private issue(granted: Granted) {
    const access_token = randomUUID();
    this.accessTokens.set(access_token, granted);
    return { access_token, token_type: 'Bearer', expires_in: '3599', scope: granted.scope };
  }
}
