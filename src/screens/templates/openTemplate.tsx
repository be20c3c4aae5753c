// The ways into the template editor.
import { present } from '../../components/overlay/stack';
import { startDraft, type Draft } from '../../ledger/entry/draft';
import { savedEntry, type Entry } from '../../ledger/entry/entry';
import type { Template } from '../../ledger/records';
import type { ScheduleInput } from '../../ledger/templates/editing';
import { editorMemory } from '../../services/editorMemory';
import { currentLedger, device } from '../../services/store';
import { TemplateEditor } from './TemplateEditor';

function open(initial: Entry & ScheduleInput): void {
  void present((close) => <TemplateEditor initial={initial} close={close} />);
}

function monthlyFrom({ id, date, ...entry }: Draft): Entry & ScheduleInput {
  return { ...entry, frequency: 'monthly', startDate: date, endDate: '', autoPost: true };
}

export function addTemplate(): void {
  open(monthlyFrom(startDraft({ action: 'add' }, editorMemory.value.lastAccountId, currentLedger(), device)));
}

/** The operation's editor stays open beneath, since the template begins only after that operation. */
export function saveAsTemplate(draft: Draft): void {
  open({ ...monthlyFrom(draft), fee: null, loggedOn: draft.date });
}

export function editTemplate(template: Template): void {
  const { id, frequency, startDate, endDate = '', autoPost } = template;
  open({ ...savedEntry(template, currentLedger(), device.decimalMark), id, frequency, startDate, endDate, autoPost });
}
