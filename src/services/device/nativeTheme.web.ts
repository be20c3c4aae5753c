import type { Preferences } from '../../ledger/backup/shapes';

export function setNativeTheme(theme: Preferences['theme']): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
