import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocked, useVeiled } from '../../services/lock/session';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

export type SelectTriggerProps<T extends string> = OptionPickerProps<T> & { children: ReactNode };

/** Makes its children open the platform's picker, which lies unseen on top of them. */
export function SelectTrigger<T extends string>({ children, ...picker }: SelectTriggerProps<T>): ReactNode {
  // Android's list is a window of its own, which the lock cannot cover. It closes when its picker is removed.
  const locked = useLocked();
  const veiled = useVeiled();
  return (
    <View>
      <View aria-hidden>{children}</View>
      {!locked && !veiled && <OptionPicker {...picker} style={styles.unseen} />}
    </View>
  );
}

// Not quite clear: Android's screen reader passes over a view with no opacity at all.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.004 : 0 },
});
