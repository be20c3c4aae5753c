// Drive's three ways of taking a file's content.
import { v4 as newId } from 'uuid';
import { checkSize } from '../../ledger/backup/size';
import { refuse } from '../../ledger/refusal';
import { API } from './google';
import type { Reply, Send } from './request';

const MAX_SIMPLE_BYTES = 5_000_000;
const JSON_TYPE = 'application/json; charset=UTF-8';

/** Replaces the content of the file with this `id`, or makes a file with this `metadata`. */
type Target = { readonly id: string } | { readonly metadata: object };

export async function upload(send: Send, target: Target, mime: string, text: string): Promise<Reply> {
  const body = new TextEncoder().encode(text);
  const bytes = checkSize(body.length);
  const content = { headers: { 'Content-Type': mime }, body, bytes };
  const existing = 'id' in target;
  const method = existing ? 'PATCH' : 'POST';
  const address = `${API}/upload/drive/v3/files${existing ? `/${target.id}` : ''}?fields=id&uploadType=`;
  const metadata = JSON.stringify(existing ? {} : target.metadata);

  if (bytes > MAX_SIMPLE_BYTES) {
    const headers = { 'Content-Type': JSON_TYPE, 'X-Upload-Content-Type': mime };
    const { location } = await send({ url: `${address}resumable`, method, headers, body: metadata });
    // The ledger and the token go to Google alone.
    if (!location?.startsWith(`${API}/`)) refuse('drive.oddReply');
    return send({ url: location, method: 'PUT', ...content });
  }
  if (existing) return send({ url: `${address}media`, method, ...content });

  const boundary = newId();
  const part = (type: string, value: string): string => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n${value}\r\n`;
  return send({
    url: `${address}multipart`,
    method,
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: `${part(JSON_TYPE, metadata)}${part(mime, text)}--${boundary}--`,
    bytes,
  });
}
