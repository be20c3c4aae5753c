import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../../context/Palette';
import type { FieldBinding } from '../../hooks/useForm';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';

export type TextFieldProps = FieldProps & FieldBinding<string> & Omit<TextInputProps, 'value' | 'onChange' | 'style'>;

export function TextField({ label, hint, error, onChange, ...input }: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={useColors().muted}
        style={[styles.box, styles.input, !!error && styles.wrong]}
      />
    </Field>
  );
}
