import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscriptions = [Keyboard.addListener('keyboardDidShow', onChange), Keyboard.addListener('keyboardDidHide', onChange)];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether the system's keyboard is on the screen. */
export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
