// In a browser the screen beneath a page keeps its layout. Without it a list measures its rows as empty and draws them all.
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Covered } from '../components/overlay/Covered';
import type { Stacking } from './stacking';

function CoveredUnlessOnTop({ children }: { children: ReactNode }): ReactNode {
  return <Covered covered={!useIsFocused()}>{children}</Covered>;
}

export const stacking: Stacking = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <CoveredUnlessOnTop>{children}</CoveredUnlessOnTop>,
};
