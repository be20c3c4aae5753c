import type { ReactNode } from 'react';
import type { IconName } from '../Icon';
import { Field, type FieldProps } from './Field';
import type { OptionPickerProps } from './OptionPicker';
import { SelectorFace } from './SelectorFace';
import { SelectTrigger } from './SelectTrigger';

type Props<T extends string> = FieldProps & OptionPickerProps<T> & { icon?: IconName };

export function SelectField<T extends string>({ hint, error, icon, ...picker }: Props<T>): ReactNode {
  const text = picker.options.find((option) => option.value === picker.value)?.label;
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <SelectTrigger {...picker}>
        <SelectorFace icon={icon} text={text} wrong={!!error} />
      </SelectTrigger>
    </Field>
  );
}
