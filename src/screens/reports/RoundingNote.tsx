import type { ReactNode } from 'react';
import { Words } from '../../components/Words';
import { t } from '../../services/texts';

/** Beneath a table with converted amounts, for whoever adds it up. */
export function RoundingNote(): ReactNode {
  return (
    <Words variant="caption" tone="muted" centred>
      {t('reports.rounding')}
    </Words>
  );
}
