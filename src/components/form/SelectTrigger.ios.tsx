import type { ReactNode } from 'react';
import { useColors } from '../../context/Palette';
import { Touch } from '../Touch';
import { OptionPicker } from './OptionPicker';
import type { SelectTriggerProps } from './SelectTrigger';
import { openWheel } from './WheelSheet';

export function SelectTrigger<T extends string>({
  label,
  options,
  value,
  onChange,
  testID,
  children,
}: SelectTriggerProps<T>): ReactNode {
  const color = useColors().text;
  const draw = (shown: T, turn: (value: T) => void): ReactNode => (
    <OptionPicker label={label} options={options} value={shown} onChange={turn} itemStyle={{ color }} testID="wheel" />
  );
  return (
    <Touch
      label={label}
      aria-valuetext={options.find((option) => option.value === value)?.label}
      onPress={() =>
        openWheel({ title: label, initial: value, draw }, (picked) => picked !== value && onChange(picked))
      }
      testID={testID}
    >
      {children}
    </Touch>
  );
}
