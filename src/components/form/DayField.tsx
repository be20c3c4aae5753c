import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useForm';
import type { Day } from '../../ledger/days';
import { showDay } from '../../services/locale';
import { DayTrigger } from './DayTrigger';
import { Field, type FieldProps } from './Field';
import { SelectorFace } from './SelectorFace';

export function DayField({ hint, error, ...trigger }: FieldProps & FieldBinding<Day>): ReactNode {
  return (
    <Field label={trigger.label} hint={hint} error={error}>
      <DayTrigger {...trigger}>
        <SelectorFace icon="calendar-outline" text={trigger.value && showDay(trigger.value)} wrong={!!error} />
      </DayTrigger>
    </Field>
  );
}
