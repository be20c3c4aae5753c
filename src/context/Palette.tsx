// The colours in force, and style sheets that depend on them.
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { weakMapMemoize } from 'reselect';
import { useStore } from 'zustand';
import { setNativeTheme } from '../services/device/nativeTheme';
import { preferences } from '../services/preferences';
import { DARK, LIGHT, type Colors } from '../styles/colors';

const ColorsInForce = createContext<Colors>(LIGHT);

export function Palette({ children }: { children: ReactNode }): ReactNode {
  const chosen = useStore(preferences.state, ({ value }) => value.theme);
  useEffect(() => setNativeTheme(chosen), [chosen]);
  const system = useColorScheme();
  return (
    <ColorsInForce value={(chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT}>{children}</ColorsInForce>
  );
}

export function useColors(): Colors {
  return useContext(ColorsInForce);
}

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themed<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  make: (colors: Colors) => T,
): () => T {
  const sheetFor = weakMapMemoize((colors: Colors) => StyleSheet.create(make(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}
