import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/** iOS reports a keyboard, with little or no height, also for a field that shows none. */
const NOT_A_KEYBOARD_HEIGHT = 120;

function subscribe(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether the system's keyboard is on the screen. */
export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => (Keyboard.metrics()?.height ?? 0) > NOT_A_KEYBOARD_HEIGHT);
}
