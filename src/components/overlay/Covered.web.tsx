import type { ReactNode } from 'react';
import type { CoveredProps } from './Covered';

/** A descendant can override `visibility`, but not `opacity`. */
const UNSEEN = { visibility: 'hidden', opacity: 0 } as const;

/** `inert` keeps the keyboard's focus out too. */
export function Covered({ covered, unseen, children }: CoveredProps): ReactNode {
  return (
    <div
      inert={covered}
      aria-hidden={covered}
      style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', ...(unseen && UNSEEN) }}
    >
      {children}
    </div>
  );
}
