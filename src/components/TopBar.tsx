import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../context/Palette';
import { SPACE } from '../styles/tokens';

/** The row at the top of every screen, clear of the status bar. */
export function TopBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + SPACE.s }]}>{children}</View>;
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
    backgroundColor: colors.panel,
  },
}));
