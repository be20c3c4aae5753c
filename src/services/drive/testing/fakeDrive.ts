// A drive in memory, with switches for offline, 401 and 403.
import { str as checksum } from 'crc-32';
import { refuse } from '../../../ledger/refusal';
import { Overtaken, Unreachable, type Drive, type DriveFile, type NewFile } from '../drive';

export type FakeFiles = Map<string, NewFile & { text: string }>;

let serial = 0;

export class FakeDrive implements Drive {
  failure: 'offline' | 401 | 403 | undefined;
  user = { id: 'ann', email: 'ann@example.com' };
  /** Runs before and after each call takes effect. It may hold the call up, or fail it. */
  onStep: (step: `${'before' | 'after'} ${keyof Drive}`) => unknown = () => undefined;

  /** Phones that share `files` share an account. */
  constructor(readonly files: FakeFiles = new Map()) {}

  account = () => this.call('account', () => this.user);

  list = ({ name, space }: NewFile) =>
    this.call('list', () =>
      [...this.files]
        .filter(([, file]) => file.name === name && file.space === space)
        .map(([id, { text }]) => ({ id, bytes: text.length, checksum: String(checksum(text)), modifiedAt: id })),
    );

  download = ({ id }: DriveFile) => this.call('download', () => this.existing(id).text);

  create = (kind: NewFile, text: string) =>
    this.call('create', () => {
      const id = new Date(++serial).toISOString();
      this.files.set(id, { ...kind, text });
      return id;
    });

  update = (id: string, _kind: NewFile, text: string) =>
    this.call('update', () => void (this.existing(id).text = text));

  remove = (id: string) => this.call('remove', () => void (this.existing(id) && this.files.delete(id)));

  texts = () => [...this.files.values()].map(({ text }) => text);

  private existing(id: string) {
    const file = this.files.get(id);
    if (!file) throw new Overtaken();
    return file;
  }

  private async call<T>(name: keyof Drive, effect: () => T) {
    await this.onStep(`before ${name}`);
    if (this.failure === 'offline') throw new Unreachable();
    if (this.failure) refuse(this.failure === 401 ? 'drive.signInAgain' : 'drive.full');
    const result = effect();
    await this.onStep(`after ${name}`);
    return result;
  }
}
