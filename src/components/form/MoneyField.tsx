import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { moneyOf } from '../../ledger/money/money';
import { parseAmount } from '../../ledger/money/parse';
import { attempt } from '../../ledger/refusal';
import { device } from '../../services/store';
import { TextField, type TextFieldProps } from './TextField';

// The decimal pad has no minus.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type Props = TextFieldProps & { code: CurrencyCode; signed?: boolean };

/** A field for an amount, which shows beneath it how the typed text is read. */
export function MoneyField({ code, signed, hint, ...field }: Props): ReactNode {
  const showMoney = useShowMoney();
  const amount = attempt(() => parseAmount(field.value, code, device.decimalMark));
  return (
    <TextField
      {...field}
      keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
      hint={amount ? showMoney(moneyOf(amount, code)) : hint}
    />
  );
}
