import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components/form/TextField';

/** A field whose text is neither shown nor learnt by the keyboard. */
export function PasswordField(field: TextFieldProps): ReactNode {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...field} />;
}
