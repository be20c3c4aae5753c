// The root: loads what the first screen needs, then draws it inside the providers.
import { K2D_400Regular } from '@expo-google-fonts/k2d/400Regular';
import { K2D_600SemiBold } from '@expo-google-fonts/k2d/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/CrashGuard';
import { OverlayHost } from './src/components/overlay/OverlayHost';
import { closeAllOverlays } from './src/components/overlay/stack';
import { Palette } from './src/context/Palette';
import { Gate } from './src/navigation/Gate';
import { LockGate } from './src/navigation/LockGate';
import { PhoneColumn } from './src/navigation/PhoneColumn';
import { editorMemory } from './src/services/editorMemory';
import { lockAtLaunch } from './src/services/lock/session';
import { preferences } from './src/services/preferences';
import { store } from './src/services/store';
import { homeWidget } from './src/widget/homeWidget';

void preventAutoHideAsync();

export default function App(): ReactNode {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    // The app works without its fonts, its theme or a draft, so none of those failures stops it.
    const fonts = loadAsync({ K2D_400Regular, K2D_600SemiBold, ...Ionicons.font });
    void Promise.allSettled([lockAtLaunch(), store.open(), preferences.load(), editorMemory.load(), fonts]).then(() =>
      setLoaded(true),
    );
  }, []);
  useEffect(() => {
    if (!loaded) return undefined;
    hide();
    return homeWidget?.keepFresh();
  }, [loaded]);

  // Android can rebuild the screen while this runtime lives on. Sheets would reopen without what was typed in them.
  useEffect(() => () => closeAllOverlays(), []);

  if (!loaded) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Palette>
        <PhoneColumn>
          <LockGate>
            <CrashGuard>
              <OverlayHost layer="app">
                <Gate />
              </OverlayHost>
            </CrashGuard>
          </LockGate>
        </PhoneColumn>
      </Palette>
    </SafeAreaProvider>
  );
}
