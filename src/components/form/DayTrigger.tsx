import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useToday';
import { dayAt, noonOf, type Day } from '../../ledger/days';
import { showDay } from '../../services/locale';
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
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(value || today),
      onValueChange: (_, date) => onChange(dayAt(date)),
    });
  return <Touch {...touch} aria-valuetext={value && showDay(value)} onPress={open} />;
}
