import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface CoveredProps {
  covered: boolean;
  /** Not drawn either, though it keeps its state. */
  unseen?: boolean;
  children: ReactNode;
}

/** A full-size layer that neither touches nor screen readers reach while something lies over it. */
export function Covered({ covered, unseen, children }: CoveredProps): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      style={[StyleSheet.absoluteFill, { pointerEvents: covered ? 'none' : 'auto', opacity: unseen ? 0 : 1 }]}
    >
      {children}
    </View>
  );
}
