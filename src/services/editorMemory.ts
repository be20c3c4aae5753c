// What the editor remembers on this device: an unsaved draft, and the account used last.
import { z } from 'zod';
import { DRAFT_SHAPE, type Draft } from '../ledger/entry/draft';
import { DeviceValue } from '../storage/deviceValue';
import { repository } from './device/repository';

interface EditorMemory {
  readonly draft: Draft | null;
  readonly lastAccountId: string;
}

export const editorMemory = new DeviceValue<EditorMemory>(
  repository,
  'editor',
  z.object({ draft: DRAFT_SHAPE.nullable(), lastAccountId: z.string() }),
  { draft: null, lastAccountId: '' },
);

/** A store that cannot take this will refuse the operation too, and that failure is shown. */
export function remember(edits: Partial<EditorMemory>): void {
  editorMemory.update((memory) => ({ ...memory, ...edits })).catch(() => undefined);
}
