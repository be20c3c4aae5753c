import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../Touch';
import { Field } from './Field';
import type { OptionPickerProps } from './OptionPicker';

type Props<T extends string> = OptionPickerProps<T> & { draw: (value: T, chosen: boolean) => ReactNode };

/** One choice among pictures, six to a row. */
export function ChoiceGrid<T extends string>({ label, options, value, onChange, draw }: Props<T>): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touch
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            {draw(option.value, option.value === value)}
          </Touch>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', alignItems: 'center', justifyContent: 'center' },
});
