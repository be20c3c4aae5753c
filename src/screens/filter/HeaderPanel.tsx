import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../context/Palette';
import { RADIUS, SPACE } from '../../styles/tokens';

/** A row that continues the top bar and rounds it off. */
export function HeaderPanel({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = themed((colors) => ({
  panel: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.m,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
    boxShadow: colors.shadow,
  },
}));
