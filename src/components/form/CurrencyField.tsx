import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useForm';
import { selectCurrencyCodes } from '../../ledger/currencies';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { currencyName } from '../../services/currencyName';
import { currentLedger } from '../../services/store';
import { CurrencySearch } from '../CurrencySearch';
import { Sheet } from '../overlay/Sheet';
import { present } from '../overlay/stack';
import { Touch } from '../Touch';
import { Field, type FieldProps } from './Field';
import { SelectorFace } from './SelectorFace';

/** The currencies in use come first. */
export function askForCurrency(title: string, chosen?: CurrencyCode): Promise<CurrencyCode | undefined> {
  return present<CurrencyCode>((close) => (
    <Sheet title={title} onClose={close} fills>
      <CurrencySearch suggested={selectCurrencyCodes(currentLedger())} chosen={chosen} onPick={close} />
    </Sheet>
  ));
}

export function CurrencyField({
  value,
  onChange,
  testID,
  ...field
}: FieldProps & FieldBinding<CurrencyCode>): ReactNode {
  const text = `${value} · ${currencyName(value)}`;
  const open = async (): Promise<void> => {
    const code = await askForCurrency(field.label, value);
    if (code && code !== value) onChange(code);
  };
  return (
    <Field {...field}>
      <Touch label={`${field.label}, ${text}`} onPress={open} testID={testID}>
        <SelectorFace icon="cash-outline" text={text} wrong={!!field.error} />
      </Touch>
    </Field>
  );
}
