import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import type { DecimalText } from '../../ledger/money/fraction';
import { parseDecimal } from '../../ledger/money/parse';
import { attempt } from '../../ledger/refusal';
import { device } from '../../services/store';

type Props = TextFieldProps & { show: (number: DecimalText) => string };

/** A field for a reading or a price, which shows beneath it how the typed text is read. */
export function DecimalField({ show, hint, ...field }: Props): ReactNode {
  const number = attempt(() => parseDecimal(field.value, device.decimalMark));
  return <TextField {...field} keyboardType="decimal-pad" hint={number ? show(number) : hint} />;
}
