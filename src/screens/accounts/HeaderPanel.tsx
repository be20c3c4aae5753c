import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../context/Palette';
import { RADIUS } from '../../styles/tokens';

/** Continues the top bar to a rounded edge, and scrolls away with the content. */
export function HeaderPanel({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = themed((colors) => ({
  panel: {
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
}));
