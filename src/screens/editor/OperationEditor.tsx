import { useEffect, useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { Chip } from '../../components/Chip';
import { leaveForm } from '../../components/form/FormSheet';
import { Notice } from '../../components/Notice';
import type { Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectAccountsById } from '../../ledger/accounts';
import { selectBalances } from '../../ledger/balances';
import type { Receipt } from '../../ledger/command';
import { balanceAfter, saveDraft, startDraft, type Draft, type DraftRequest } from '../../ledger/entry/draft';
import { asShown } from '../../ledger/entry/entry';
import { moneyOf } from '../../ledger/money/money';
import { remember } from '../../services/editorMemory';
import { currentLedger, device, store } from '../../services/store';
import { t } from '../../services/texts';
import { impliedRateOffer } from '../currencies/impliedRateOffer';
import { saveAsTemplate } from '../templates/openTemplate';
import { DayLine } from './DayLine';
import { EntrySheet } from './EntrySheet';
import { SavedOperationChips } from './SavedOperationChips';

interface Props {
  draft: Draft;
  /** The draft was typed before the app last stopped. */
  resumed: boolean;
  /** With a request, another editor opens in this one's place. */
  close: Close<DraftRequest>;
}

export function OperationEditor({ draft, resumed, close }: Props): ReactNode {
  const form = useForm(draft);
  const { values, change } = form;
  const ledger = useLedger((whole) => whole);
  const showMoney = useShowMoney();
  const saved = values.id ? ledger.operations.loaded(values.id) : undefined;
  const recurs = ledger.templates.some(({ id, deleted }) => id === saved?.templateId && !deleted);
  const shown = asShown(values, ledger, device.decimalMark);

  const [untouched, setUntouched] = useState(resumed ? undefined : draft);
  const dirty = !untouched || !shallow(values, untouched);
  const typedText =
    dirty && (!!values.id || values.amount + values.originalAmount + values.targetAmount + values.note !== '');
  useEffect(() => remember({ draft: typedText ? values : null }), [typedText, values]);

  const announce = (receipt: Receipt): void => {
    const [operation] = receipt.change.operations ?? [];
    const account = selectAccountsById(ledger).get(values.accountId);
    if (!operation || !account) return;
    offerUndo(
      receipt,
      t('editor.saved', { amount: showMoney(moneyOf(operation.amount, account.currencyCode)) }),
      impliedRateOffer(operation),
    );
    if (!values.id && values.type !== 'transfer') remember({ lastAccountId: account.id });
  };
  const saveThen = (next: () => void): Promise<void> =>
    form.submit(async () => {
      announce(await store.run(saveDraft(shown, t('editor.feeNote')), resumed ? [] : [shown.newId]));
      next();
    });
  const startNext = (): void => {
    const request = { action: 'add', type: values.type, accountId: values.accountId } as const;
    const next = { ...startDraft(request, '', currentLedger(), device), date: values.date, adjustment: undefined };
    setUntouched(next);
    change(next);
  };
  const leave = (request?: DraftRequest): Promise<void> =>
    leaveForm({ busy: form.busy, dirty: typedText }, () => close(request));

  const touched = values.type === 'transfer' ? [values.accountId, values.targetAccountId] : [values.accountId];
  const remarks = touched.flatMap((id) => {
    const now = selectBalances(ledger).find(({ account }) => account.id === id);
    const after = balanceAfter(shown, id, ledger, device);
    return now
      ? t(after ? 'editor.balanceAfter' : 'editor.balanceNow', {
          name: now.account.name,
          balance: showMoney(after ?? now.balance),
        })
      : [];
  });

  return (
    <EntrySheet
      title={t(values.id ? 'editor.editTitle' : 'editor.newTitle')}
      form={form}
      remarks={remarks}
      when={<DayLine {...form.bind('date')} />}
      uncategorisable={values.adjustment && <Notice text={t('editor.adjustment')} />}
      chips={
        <>
          {saved && <SavedOperationChips operation={saved} onStart={leave} onDeleted={close} />}
          {!values.id && values.type === 'transfer' && (
            <Chip
              icon={values.fee === null ? 'add' : 'remove'}
              label={t(values.fee === null ? 'editor.addFee' : 'editor.removeFee')}
              onPress={() => change({ fee: values.fee === null ? '' : null })}
              testID="toggle-fee"
            />
          )}
          {!values.adjustment && !recurs && (
            <Chip
              icon="repeat"
              label={t('templates.saveAs')}
              onPress={() => saveAsTemplate(shown)}
              testID="save-as-template"
            />
          )}
        </>
      }
      onSave={() => saveThen(close)}
      onSaveAndNext={values.id ? undefined : () => saveThen(startNext)}
      onClose={() => leave()}
    />
  );
}
