import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';

/** Gives a form control a row's margins inside a `Group`. */
export function SettingLine({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({ line: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m } });
