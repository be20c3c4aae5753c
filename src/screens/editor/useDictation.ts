// Voice entry: asks what must be asked, listens, and fills the form. It never saves.
import { useEffect, useRef, useState } from 'react';
import { askToConfirm } from '../../components/overlay/ask';
import { dictate } from '../../ledger/voice/dictation';
import { speechConsent } from '../../services/speech/consent';
import { abandonListening, findRecogniser, finishListening, listen, mayListen } from '../../services/speech/recogniser';
import { currentLedger, device } from '../../services/store';
import { errorText, t } from '../../services/texts';
import type { EntryForm } from './entryForm';

interface Status {
  readonly listening?: boolean;
  /** The words so far, or something to check. */
  readonly remark?: string;
  readonly error?: string;
}

async function agreesToService(): Promise<boolean> {
  if (await speechConsent.load().catch(() => false)) return true;
  const agreed = await askToConfirm({
    title: t('voice.consentTitle'),
    body: t('voice.consentBody'),
    confirmLabel: t('voice.consent'),
  });
  return agreed && speechConsent.update(() => true);
}

export function useDictation(form: EntryForm): Status & { toggle: () => void } {
  const [status, setStatus] = useState<Status>({});
  const phase = useRef<'idle' | 'asking' | 'listening' | 'closed'>('idle');
  /** Speaking again replaces the spoken part of a note, and keeps what was typed before it. */
  const note = useRef<{ typed: string; dictated?: string }>({ typed: '' });
  // The user may go on typing while the recogniser listens.
  const latest = useRef(form);
  useEffect(() => {
    latest.current = form;
  });
  useEffect(() => {
    phase.current = 'idle';
    return () => {
      if (phase.current === 'listening') abandonListening();
      phase.current = 'closed';
    };
  }, []);
  // A message about one entry must not stay for the next.
  if (form.busy && !status.listening && (status.error || status.remark)) setStatus({});

  const fill = (transcript: string, language: string): Status => {
    const { values, change } = latest.current;
    const typed = values.note === note.current.dictated ? note.current.typed : values.note;
    const heard = dictate({ ...values, note: typed }, transcript, language, currentLedger(), device.decimalMark);
    if (!heard) return { error: t('voice.nothing') };
    note.current = { typed, dictated: heard.edits.note ?? values.note };
    change(heard.edits);
    return { remark: heard.takenAs && t('voice.takenAs', { code: heard.takenAs }) };
  };
  const isOpen = (): boolean => phase.current !== 'closed';
  const hear = async (): Promise<Status> => {
    const recogniser = await findRecogniser();
    if (!recogniser) return { error: t('voice.failures.unavailable') };
    if (!isOpen() || !(recogniser.onDevice || (await agreesToService()))) return {};
    if (!(await mayListen(recogniser))) return { error: t('voice.failures.denied') };
    if (!isOpen()) return {};
    phase.current = 'listening';
    setStatus({ listening: true, remark: t('voice.listening') });
    const said = await listen(recogniser, (remark) => setStatus({ listening: true, remark }));
    return 'failure' in said
      ? { error: t(`voice.failures.${said.failure}`) }
      : fill(said.transcript, recogniser.language);
  };
  const toggle = async (): Promise<void> => {
    if (phase.current === 'listening') finishListening();
    if (phase.current !== 'idle') return;
    phase.current = 'asking';
    setStatus(await hear().catch((error: unknown) => ({ error: errorText(error) })));
    if (isOpen()) phase.current = 'idle';
  };
  return { ...status, toggle };
}
