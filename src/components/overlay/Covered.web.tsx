import type { ReactNode } from 'react';
import type { CoveredProps } from './Covered';

/** `inert` keeps the keyboard's focus out too. */
export function Covered({ covered, children }: CoveredProps): ReactNode {
  return (
    <div
      inert={covered}
      aria-hidden={covered}
      style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' }}
    >
      {children}
    </div>
  );
}
