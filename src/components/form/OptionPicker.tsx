import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { t } from '../../services/texts';

export interface Option<T extends string = string> {
  value: T;
  label: string;
}

export interface OptionPickerProps<T extends string> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  testID?: string;
}

/** The platform's picker. A value that is not among the options shows as "Choose…", never as the first option. */
export function OptionPicker<T extends string>({
  label,
  options,
  value,
  onChange,
  ...rest
}: OptionPickerProps<T> & Pick<PickerProps, 'style' | 'itemStyle'>): ReactNode {
  const listed = options.some((option) => option.value === value)
    ? options
    : [{ value, label: t('common.choose') }, ...options];
  return (
    <Picker
      {...rest}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(picked) => picked !== value && onChange(picked)}
    >
      {listed.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}
