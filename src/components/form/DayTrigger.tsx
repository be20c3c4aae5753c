import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, type ReactNode } from 'react';
import { useToday } from '../../hooks/useToday';
import { dayAt, noonOf, type Day } from '../../ledger/days';
import { showDay } from '../../services/locale';
import { useLocked, useVeiled } from '../../services/lock/session';
import { Touch } from '../Touch';

export interface DayTriggerProps {
  label: string;
  /** Empty where none is chosen yet. */
  value: Day;
  onChange: (day: Day) => void;
  testID?: string;
  children: ReactNode;
}

/** Makes its children open the platform's date picker: here, Android's dialog. */
export function DayTrigger({ value, onChange, ...touch }: DayTriggerProps): ReactNode {
  const today = useToday();
  const locked = useLocked();
  const veiled = useVeiled();
  useEffect(() => {
    // The lock cannot cover the dialog. Android refuses to close it once the app has stopped, so locking asks again.
    if (locked || veiled) DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, [locked, veiled]);
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(value || today),
      onValueChange: (_, date) => onChange(dayAt(date)),
    });
  return <Touch {...touch} aria-valuetext={value && showDay(value)} onPress={open} />;
}
