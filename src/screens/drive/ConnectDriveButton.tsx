import type { ReactNode } from 'react';

export function ConnectDriveButton(): ReactNode {
  return null;
}
