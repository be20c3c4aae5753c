import type { ReactNode } from 'react';
import { Words } from '../Words';

export function FieldError({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Words variant="caption" tone="danger" role="alert" aria-live="polite" testID="error">
      {text}
    </Words>
  );
}
