// The Google Drive v3 client.
import pRetry from 'p-retry';
import { v4 as newId } from 'uuid';
import { z } from 'zod';
import { checkSize } from '../../ledger/backup/size';
import { Cancelled } from '../../ledger/pace';
import { Busy, Unreachable, type Drive, type NewFile, type Tokens } from './drive';
import { API } from './google';
import { REPLY_WITHIN_MS } from './network';
import { bodyOf, sender } from './request';
import { upload } from './upload';

const FILES = `${API}/drive/v3/files`;
const PATIENCE = { replyWithinMs: REPLY_WITHIN_MS, firstPauseMs: 500 };
const RETRIES = 4;

const ABOUT_SHAPE = z.object({ user: z.object({ permissionId: z.string(), emailAddress: z.string() }) });
const CREATED_SHAPE = z.object({ id: z.string() });
const FILE_SHAPE = CREATED_SHAPE.extend({
  size: z.coerce.number(),
  md5Checksum: z.string(),
  modifiedTime: z.iso.datetime(),
  appProperties: z.object({ upload: z.string().optional() }).optional(),
});
const LISTING_SHAPE = z.object({
  files: z.array(FILE_SHAPE),
  nextPageToken: z.string().optional(),
  incompleteSearch: z.boolean().optional(),
});
const fields = `nextPageToken,incompleteSearch,files(${Object.keys(FILE_SHAPE.shape).join(',')})`;

export function googleDrive(tokens: Tokens, signal: AbortSignal, { replyWithinMs, firstPauseMs } = PATIENCE): Drive {
  const send = sender(tokens, replyWithinMs, signal);

  const retrying = <T>(task: (attempt: number) => Promise<T>): Promise<T> =>
    pRetry(task, {
      retries: RETRIES,
      minTimeout: firstPauseMs,
      randomize: true,
      signal,
      // A lost connection gets one more try, so that a phone in airplane mode hears of it at once.
      shouldRetry: ({ error, attemptNumber }) =>
        error instanceof Busy || (error instanceof Unreachable && attemptNumber === 1),
    }).catch((error: unknown) => Promise.reject(signal.aborted ? new Cancelled() : error));

  async function find(kind: NewFile, pageToken?: string): Promise<z.infer<typeof FILE_SHAPE>[]> {
    const q = `name='${kind.name.replace(/['\\]/g, '\\$&')}' and trashed=false`;
    const query = new URLSearchParams({ spaces: kind.space, q, fields, ...(pageToken && { pageToken }) });
    const page = bodyOf(await send({ url: `${FILES}?${query}` }), LISTING_SHAPE);
    if (page.incompleteSearch) throw new Busy('incompleteSearch');
    return page.nextPageToken ? [...page.files, ...(await find(kind, page.nextPageToken))] : page.files;
  }

  return {
    async account() {
      const url = `${API}/drive/v3/about?fields=user(permissionId,emailAddress)`;
      const { user } = bodyOf(await retrying(() => send({ url })), ABOUT_SHAPE);
      return { id: user.permissionId, email: user.emailAddress };
    },
    async list(kind) {
      const files = await retrying(() => find(kind));
      return files.map((file) => ({
        id: file.id,
        bytes: file.size,
        checksum: file.md5Checksum,
        modifiedAt: file.modifiedTime,
      }));
    },
    async download({ id, bytes }) {
      return (await retrying(() => send({ url: `${FILES}/${id}?alt=media`, bytes: checkSize(bytes) }))).text;
    },
    create(kind, text) {
      const { name, mime, space } = kind;
      // A create that seemed to fail may have worked. This mark tells its file from others of the same name.
      const mark = newId();
      const parents = space === 'drive' ? undefined : [space];
      const metadata = { name, mimeType: mime, parents, appProperties: { upload: mark } };
      return retrying(async (attempt) => {
        const made = attempt > 1 && (await find(kind)).find((file) => file.appProperties?.upload === mark);
        return (made || bodyOf(await upload(send, { metadata }, mime, text), CREATED_SHAPE)).id;
      });
    },
    async update(id, { mime }, text) {
      await retrying(() => upload(send, { id }, mime, text));
    },
    async remove(id) {
      await retrying(() => send({ url: `${FILES}/${id}`, method: 'DELETE' }));
    },
  };
}
