// The sheets and dialogs that are open. They are drawn in the app's own tree, not as native modals, so the lock covers them.
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from './Toast';

/** Closes the overlay, with its result or, when it is dismissed, without one. */
export type Close<T = never> = (result?: T) => void;

interface Overlay {
  readonly key: number;
  readonly content: ReactNode;
  readonly close: Close;
}

export const useOverlays = create<readonly Overlay[]>(() => []);

let nextKey = 0;

/** Opens a `Sheet` or `Dialog` above everything, and resolves when it closes. `draw` is called once. */
export function present<T = never>(draw: (close: Close<T>) => ReactNode): Promise<T | undefined> {
  return new Promise((resolve) => {
    const key = nextKey++;
    const close: Close<T> = (result) => {
      useOverlays.setState((open) => open.filter((overlay) => overlay.key !== key), true);
      resolve(result);
    };
    Keyboard.dismiss();
    hideToast();
    useOverlays.setState((open) => [...open, { key, content: draw(close), close }], true);
  });
}

export function closeAllOverlays(): void {
  for (const overlay of useOverlays.getState()) overlay.close();
}
