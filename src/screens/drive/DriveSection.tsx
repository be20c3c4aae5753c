import type { ReactNode } from 'react';

export function DriveSection(): ReactNode {
  return null;
}
