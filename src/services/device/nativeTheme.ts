import { Appearance } from 'react-native';
import type { Preferences } from '../../ledger/backup/shapes';

/** Gives the system's pickers and keyboard the app's theme. */
export function setNativeTheme(theme: Preferences['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
