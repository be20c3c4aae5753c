// A small Google Drive v3 and OAuth on loopback. It shows how the app takes each answer, not that Google gives it.
import { createHash, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { StandInOAuth, type Answer } from './standInOAuth';

export const GOOGLE = /^https:\/\/(www\.googleapis|oauth2\.googleapis|accounts\.google)\.com(?=\/)/;

interface StoredFile {
  id: string;
  user: string;
  name: string;
  mimeType: string;
  parents?: string[];
  appProperties?: object;
  modifiedTime: string;
  text: string;
}

/** `lost reply` does the work and then drops the connection. `cut` drops it without doing the work. */
type Fault = Answer | 'hang' | 'lost reply' | 'cut';

const PAGE_SIZE = 2;

export function driveError(code: number, reason: string, message = reason): Answer {
  return { status: code, body: { error: { code, message, errors: [{ domain: 'global', reason, message }] } } };
}

const spaceOf = ({ parents }: Partial<StoredFile>) => (parents?.[0] === 'appDataFolder' ? 'appDataFolder' : 'drive');

export class GoogleStandIn extends StandInOAuth {
  files: StoredFile[] = [];
  /** `METHOD path?query` of every request. */
  log: string[] = [];
  private readonly faults: { pattern: RegExp; fault: Fault; times: number }[] = [];
  private readonly uploads = new Map<string, (text: string) => Answer>();
  private readonly server = createServer((request, response) => void this.serve(request, response));

  async start() {
    await new Promise<void>((listening) => this.server.listen(0, '127.0.0.1', listening));
    return this;
  }

  stop() {
    this.server.closeAllConnections();
    this.server.close();
  }

  /** One of Google's addresses on loopback. Any other address is refused, so that no request leaves the machine. */
  addressFor(url: string) {
    if (!GOOGLE.test(url)) throw new Error(`Not one of Google's addresses: ${url}`);
    return url.replace(GOOGLE, `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`);
  }

  fail(pattern: RegExp, fault: Fault, times = 1) {
    this.faults.push({ pattern, fault, times });
  }

  count(pattern: RegExp) {
    return this.log.filter((line) => pattern.test(line)).length;
  }

  private async serve(request: IncomingMessage, response: ServerResponse) {
    const line = `${request.method} ${request.url}`;
    this.log.push(line);
    const sent = await buffer(request).then(String, () => undefined);
    const fault = this.faults.find((each) => each.pattern.test(line) && each.times-- > 0)?.fault;
    if (fault === 'hang' || sent === undefined) return;
    if (fault === 'lost reply') this.answer(request, sent);
    if (typeof fault === 'string') return void response.destroy();
    const { status = 200, headers, body = '' } = fault ?? this.answer(request, sent);
    response.writeHead(status, {
      'Content-Type': 'application/json',
      'Access-Control-Expose-Headers': 'Location',
      ...headers,
    });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }

  private answer({ method, url, headers }: IncomingMessage, sent: string): Answer {
    const { pathname, searchParams: query } = new URL(url!, 'http://127.0.0.1');
    if (pathname === '/o/oauth2/v2/auth') return this.consent(query);
    if (pathname === '/token') return this.token(new URLSearchParams(sent));
    const granted = this.accessTokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!granted) return driveError(401, 'authError', 'Invalid Credentials');
    const { user, scope } = granted;

    const [, route, id] = /^(.*?)(?:(?<=\/files\/)(.+))?$/.exec(pathname)!;
    const file = this.files.find((each) => each.id === id && each.user === user);
    if (id && !file) return driveError(404, 'notFound', `File not found: ${id}.`);
    const save = (metadata: Partial<StoredFile>, text: string): Answer => {
      const saved = file ?? ({ id: randomUUID(), user, ...metadata } as StoredFile);
      if (!scope.includes(spaceOf(saved) === 'drive' ? 'drive.file' : 'drive.appdata'))
        return driveError(403, 'insufficientPermissions');
      Object.assign(saved, { text, modifiedTime: new Date().toISOString() });
      if (!file) this.files.push(saved);
      return { body: { id: saved.id } };
    };

    if (method !== 'PUT' && Buffer.byteLength(sent) > 5 * 2 ** 20) return driveError(413, 'uploadTooLarge');
    switch (`${method} ${route} ${query.get('uploadType') ?? query.get('alt') ?? ''}`.trim()) {
      case 'GET /drive/v3/about':
        return { body: { user: { permissionId: user, emailAddress: `${user}@example.com` } } };
      case 'GET /drive/v3/files':
        return this.listing(user, query);
      case 'GET /drive/v3/files/ media':
        return { body: file!.text };
      case 'DELETE /drive/v3/files/':
        this.files = this.files.filter((each) => each !== file);
        return { status: 204 };
      case 'PATCH /upload/drive/v3/files/ media':
        return save({}, sent);
      case 'POST /upload/drive/v3/files multipart': {
        const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type']!)!;
        const [, metadata, content] = sent
          .split(`--${boundary}`)
          .map((part) => part.slice(part.indexOf('\r\n\r\n') + 4, -2));
        return save(JSON.parse(metadata), content);
      }
      case 'POST /upload/drive/v3/files resumable':
      case 'PATCH /upload/drive/v3/files/ resumable': {
        const session = randomUUID();
        this.uploads.set(session, (text) => save(JSON.parse(sent), text));
        return { headers: { Location: `https://www.googleapis.com/upload/drive/v3/files?upload_id=${session}` } };
      }
      case 'PUT /upload/drive/v3/files':
        return this.uploads.get(query.get('upload_id')!)!(sent);
      default:
        return driveError(400, 'badRequest');
    }
  }

  private listing(user: string, query: URLSearchParams): Answer {
    const name = /^name='((?:[^'\\]|\\.)*)' and trashed=false$/.exec(query.get('q')!)?.[1].replace(/\\(.)/g, '$1');
    if (name === undefined) return driveError(400, 'invalid', 'Invalid Value');
    const found = this.files.filter(
      (file) => file.user === user && file.name === name && spaceOf(file) === query.get('spaces'),
    );
    const end = Number(query.get('pageToken')) + PAGE_SIZE;
    const files = found.slice(end - PAGE_SIZE, end).map(({ text, ...file }) => ({
      ...file,
      size: String(Buffer.byteLength(text)),
      md5Checksum: createHash('md5').update(text).digest('hex'),
    }));
    // Drive sends only the fields that were asked for.
    const asked = [
      ...query.get('fields')!.split(/\W/),
      ...files.flatMap((file) => Object.keys(file.appProperties ?? {})),
    ];
    const page = { files, incompleteSearch: false, nextPageToken: end < found.length ? String(end) : undefined };
    return { body: JSON.stringify(page, asked) };
  }
}
