// Which of an entry's amounts the keypad types into.
import { useRef, useState } from 'react';
import { typeAmount, type AmountField, type AskedAmount } from '../../ledger/entry/entry';
import { afterKey, type Key } from '../../ledger/money/sum';
import type { EntryForm } from './entryForm';

export interface AmountKeys {
  active: AmountField;
  focus: (field: AmountField) => void;
  type: (field: AmountField, text: string) => void;
  press: (key: Key) => void;
}

export function useAmountKeys(
  { values, change }: EntryForm,
  amounts: readonly [AskedAmount, ...AskedAmount[]],
): AmountKeys {
  const [first] = amounts;
  const fields = amounts.map(({ field }) => field).join();
  const [focused, setFocused] = useState({ field: first.field, among: fields });
  // When an amount comes or goes, the keypad moves to the first that is still empty.
  if (focused.among !== fields)
    setFocused({ field: (amounts.find(({ text }) => !text) ?? first).field, among: fields });
  const active = amounts.find(({ field }) => field === focused.field) ?? first;
  /** What was typed last. Any other text was put there for the user, and the next digit replaces it. */
  const typed = useRef('');

  const type = (field: AmountField, text: string): void => {
    typed.current = field + text;
    change(typeAmount(values, field, text, first.field));
  };
  return {
    active: active.field,
    focus: (field) => setFocused({ field, among: fields }),
    type,
    press: (key) => type(active.field, afterKey(active.text, key, typed.current !== active.field + active.text)),
  };
}
