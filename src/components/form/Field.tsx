import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { Words } from '../Words';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Beneath the control while there is no error. */
  hint?: string;
  error?: string;
  testID?: string;
}

/** A control with its label above and its error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Words variant="label" tone="muted">
        {label}
      </Words>
      {children}
      <FieldError text={error} />
      {!error && !!hint && (
        <Words variant="caption" tone="muted">
          {hint}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
