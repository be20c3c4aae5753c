// The sheets and dialogs that are open. They are drawn in the app's own tree, not as native modals, so the lock covers them.
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { useLocked } from '../../services/lock/session';
import { hideToast } from './Toast';

/** Closes the overlay, with its result or, when it is dismissed, without one. */
export type Close<T = never> = (result?: T) => void;

/** The app's overlays lie beneath the lock, whenever they open. Only the lock's own lie above it. */
export type Layer = 'app' | 'lock';

interface Overlay {
  readonly key: number;
  readonly layer: Layer;
  readonly content: ReactNode;
  readonly close: Close;
}

export const useOverlays = create<readonly Overlay[]>(() => []);

let nextKey = 0;

/** Opens a `Sheet` or `Dialog` on top of its layer, and resolves when it closes. `draw` is called once. */
export function present<T = never>(draw: (close: Close<T>) => ReactNode, layer: Layer = 'app'): Promise<T | undefined> {
  return new Promise((resolve) => {
    const key = nextKey++;
    const close: Close<T> = (result) => {
      useOverlays.setState((open) => open.filter((overlay) => overlay.key !== key), true);
      resolve(result);
    };
    if (layer === 'lock' || !useLocked.getState()) Keyboard.dismiss();
    hideToast();
    useOverlays.setState((open) => [...open, { key, layer, content: draw(close), close }], true);
  });
}

/** Those of one layer, or of both. */
export function closeAllOverlays(layer?: Layer): void {
  for (const overlay of useOverlays.getState()) if (!layer || overlay.layer === layer) overlay.close();
}
