import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../context/Palette';
import { isDay } from '../../ledger/days';
import type { DayTriggerProps } from './DayTrigger';

export function DayTrigger({ label, value, onChange, testID, children }: DayTriggerProps): ReactNode {
  const colorScheme = useColors().dark ? 'dark' : 'light';
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        value={value}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => isDay(target.value) && onChange(target.value)}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          colorScheme,
        }}
      />
    </View>
  );
}
