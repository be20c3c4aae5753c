// What the app needs from Google Drive, and the failures that callers tell apart.
import type { Stamp } from '../../ledger/records';
import { Refusal } from '../../ledger/refusal';

export interface DriveAccount {
  readonly id: string;
  readonly email: string;
}

export interface DriveFile {
  readonly id: string;
  readonly bytes: number;
  /** Changes with the content. */
  readonly checksum: string;
  readonly modifiedAt: Stamp;
}

export interface NewFile {
  readonly name: string;
  readonly mime: string;
  /** `appDataFolder` is hidden, and only this app can read it. `drive` is what the user sees. */
  readonly space: 'appDataFolder' | 'drive';
}

export interface Drive {
  account(): Promise<DriveAccount>;
  /** Every file of that name, since names are not unique. */
  list(kind: NewFile): Promise<DriveFile[]>;
  download(file: DriveFile): Promise<string>;
  /** Resolves with the new file's id. */
  create(kind: NewFile, text: string): Promise<string>;
  update(id: string, kind: NewFile, text: string): Promise<void>;
  remove(id: string): Promise<void>;
}

/** All that the Drive client knows of signing in. */
export interface Tokens {
  current(): Promise<string>;
  /** Gets a new token without asking the user. */
  renew(): Promise<string>;
  forget(): Promise<void>;
}

export class Unreachable extends Refusal {
  constructor() {
    super([{ text: 'drive.offline' }]);
  }
}

/** Drive asks to be called again later. */
export class Busy extends Refusal {
  constructor(reason: string) {
    super([{ text: 'drive.busy', params: { reason } }]);
  }
}

/** A file has changed or gone since it was listed. */
export class Overtaken extends Refusal {
  constructor() {
    super([{ text: 'drive.overtaken' }]);
  }
}
