import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { leaveForm } from '../../components/form/FormSheet';
import { askToConfirm } from '../../components/overlay/ask';
import type { Close } from '../../components/overlay/stack';
import { offerUndo, runUndoable } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { Command } from '../../ledger/command';
import type { Day } from '../../ledger/days';
import { asShown, type Entry } from '../../ledger/entry/entry';
import { attempt } from '../../ledger/refusal';
import { checkSchedule, deleteTemplate, saveTemplate, type ScheduleInput } from '../../ledger/templates/editing';
import { isPaused } from '../../ledger/templates/posting';
import { countDue, hasEnded, type Schedule } from '../../ledger/templates/schedule';
import { showDay } from '../../services/locale';
import { device, store } from '../../services/store';
import { t } from '../../services/texts';
import { EntrySheet } from '../editor/EntrySheet';
import { ScheduleFields } from './ScheduleFields';

interface Props {
  initial: Entry & ScheduleInput;
  close: Close;
}

function outlookOf(schedule: Schedule, autoPost: boolean, today: Day): string {
  if (hasEnded(schedule)) return t('templates.nothingLeft');
  const count = countDue(schedule, today);
  if (count === 0) return t('templates.nextDue', { date: showDay(schedule.nextDue) });
  return t(autoPost ? 'templates.dueToPost' : 'templates.dueToConfirm', { count });
}

async function agreesToCatchUp(save: Command): Promise<boolean> {
  const { operations = [] } = save(await store.whole(), device);
  const [first] = operations;
  if (!first) return true;
  return askToConfirm({
    title: t('templates.catchUpTitle', { count: operations.length }),
    body: t('templates.catchUpBody', { date: showDay(first.date) }),
    confirmLabel: t('templates.catchUp'),
  });
}

export function TemplateEditor({ initial, close }: Props): ReactNode {
  const form = useForm(initial);
  const { values } = form;
  const { id, autoPost } = values;
  const ledger = useLedger((whole) => whole);
  const today = useToday();
  const schedule = attempt(() => checkSchedule(values, ledger, today));
  const paused = values.accountId !== '' && isPaused(ledger, values);

  const save = async (): Promise<void> => {
    const command = saveTemplate(asShown(values, ledger, device.decimalMark));
    // Moving a template to today can post a period that its old day has posted already.
    const reachesBack = autoPost && schedule && (schedule.nextDue < today || (id && schedule.nextDue === today));
    if (reachesBack && !(await agreesToCatchUp(command))) return;
    const receipt = await store.run(command);
    const count = receipt.change.operations?.length ?? 0;
    close();
    offerUndo(receipt, count > 0 ? t('templates.savedAndPosted', { count }) : t('templates.saved'));
  };
  const remove = async (templateId: string): Promise<void> => {
    if (await runUndoable(deleteTemplate(templateId), t('templates.deleted'))) close();
  };

  return (
    <EntrySheet
      title={t(id ? 'templates.editTitle' : 'templates.newTitle')}
      showsTitle
      form={form}
      remarks={schedule && [paused ? t('templates.paused') : outlookOf(schedule, autoPost, today)]}
      when={<ScheduleFields form={form} />}
      chips={
        id !== undefined && (
          <Chip icon="trash-outline" label={t('common.delete')} onPress={() => remove(id)} testID="editor-delete" />
        )
      }
      onSave={() => form.submit(save)}
      onClose={() => leaveForm(form, close)}
    />
  );
}
