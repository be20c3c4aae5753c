import type { ReactNode } from 'react';
import { Covered } from './Covered';
import { useOverlays } from './stack';
import { ToastHost } from './Toast';

/** Draws the open sheets and dialogs, and the toast, above its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useOverlays();
  return (
    <>
      <Covered covered={overlays.length > 0}>{children}</Covered>
      {overlays.map(({ key, content }, at) => (
        <Covered key={key} covered={at < overlays.length - 1}>
          {content}
        </Covered>
      ))}
      <ToastHost atTop={overlays.length > 0} />
    </>
  );
}
