import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useColors } from '../../context/Palette';
import { useToday } from '../../hooks/useToday';
import { dayAt, noonOf, type Day } from '../../ledger/days';
import { showDay } from '../../services/locale';
import { Touch } from '../Touch';
import type { DayTriggerProps } from './DayTrigger';
import { openWheel } from './WheelSheet';

export function DayTrigger({ value, onChange, ...touch }: DayTriggerProps): ReactNode {
  const today = useToday();
  const theme = useColors().dark ? 'dark' : 'light';
  const draw = (shown: Day, turn: (day: Day) => void): ReactNode => (
    <DateTimePicker
      mode="date"
      display="spinner"
      themeVariant={theme}
      value={noonOf(shown)}
      onValueChange={(_, date) => turn(dayAt(date))}
      style={{ alignSelf: 'center' }}
      testID="wheel"
    />
  );
  const open = (): Promise<void> => openWheel({ title: touch.label, initial: value || today, draw }, onChange);
  return <Touch {...touch} aria-valuetext={value && showDay(value)} onPress={open} />;
}
