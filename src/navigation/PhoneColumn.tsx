import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themed, useColors } from '../context/Palette';
import { SIZE } from '../styles/tokens';

/** The app's ground, with the system's bars to match. In a wide window it is a centred column. */
export function PhoneColumn({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { dark, page } = useColors();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, overflow: 'hidden', boxShadow: colors.shadow },
}));
