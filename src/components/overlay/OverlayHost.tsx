import type { ReactNode } from 'react';
import { AfterUnlock } from './AfterUnlock';
import { Covered } from './Covered';
import { useOverlays, type Layer } from './stack';
import { ToastHost } from './Toast';

/** Draws a layer's open sheets and dialogs above its children. The toast belongs to the app's layer. */
export function OverlayHost({ layer, children }: { layer: Layer; children: ReactNode }): ReactNode {
  const overlays = useOverlays().filter((overlay) => overlay.layer === layer);
  return (
    <>
      <Covered covered={overlays.length > 0}>{children}</Covered>
      {overlays.map(({ key, content }, at) => (
        <Covered key={key} covered={at < overlays.length - 1}>
          {layer === 'app' ? <AfterUnlock>{content}</AfterUnlock> : content}
        </Covered>
      ))}
      {layer === 'app' && <ToastHost atTop={overlays.length > 0} />}
    </>
  );
}
