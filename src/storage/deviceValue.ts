// A small value that belongs to this device and not to the ledger: a setting, a draft, the lock's state.
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repository } from './repository';

export class DeviceValue<T> {
  /** `initial` until `load` has resolved; after that, what is on disk. */
  readonly state: StoreApi<{ readonly value: T }>;
  private readonly key: string;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly repository: Repository,
    name: string,
    private readonly shape: z.ZodType<T>,
    private readonly initial: T,
  ) {
    this.key = `device/${name}`;
    this.state = createStore(() => ({ value: initial }));
  }

  get value(): T {
    return this.state.getState().value;
  }

  /** Rejects where the stored value is unreadable: the caller knows whether `initial` is safe in its place. */
  load(): Promise<T> {
    return this.inTurn(async () => {
      const [text = null] = await this.repository.read([this.key]);
      return text === null ? this.initial : this.shape.parse(JSON.parse(text));
    });
  }

  /** Works the next value out from the present one, and publishes it once it is on disk. */
  update(next: (present: T) => T): Promise<T> {
    return this.inTurn(async () => {
      const value = next(this.value);
      await this.repository.write(this.key, JSON.stringify(value));
      return value;
    });
  }

  private inTurn(task: () => Promise<T>): Promise<T> {
    const result = this.queue.then(task).then((value) => {
      this.state.setState({ value });
      return value;
    });
    this.queue = result.catch(() => undefined);
    return result;
  }
}
