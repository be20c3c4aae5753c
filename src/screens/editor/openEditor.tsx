// Opens the operation editor. There is one at a time, since there is one stored draft.
import { present } from '../../components/overlay/stack';
import { startDraft, wasSaved, type Draft, type DraftRequest } from '../../ledger/entry/draft';
import { isLoadedFrom } from '../../ledger/ledger';
import { editorMemory, remember } from '../../services/editorMemory';
import { currentLedger, device, store } from '../../services/store';
import { OperationEditor } from './OperationEditor';

let open = false;

async function show(draft: Draft, resumed: boolean): Promise<void> {
  if (open) return;
  open = true;
  const ended = await present<{ next?: DraftRequest }>((close) => (
    <OperationEditor draft={draft} resumed={resumed} close={(next) => close({ next })} />
  ));
  open = false;
  // Closed from outside, as when Android rebuilds the screen, the editor keeps its draft.
  if (!ended) return;
  remember({ draft: null });
  if (ended.next) openEditor(ended.next);
}

export function openEditor(request: DraftRequest): void {
  void show(startDraft(request, editorMemory.value.lastAccountId, currentLedger(), device), false);
}

/** Brings back what was being typed when the app last stopped. It resolves once that is on the screen. */
export async function resumeDraft(): Promise<void> {
  const { draft } = editorMemory.value;
  if (!draft) return;
  const ledger = isLoadedFrom(currentLedger().operations, draft.date) ? currentLedger() : await store.whole();
  if (wasSaved(draft, ledger)) remember({ draft: null });
  else void show(draft, true);
}
