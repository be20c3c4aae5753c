import type { ReactNode } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { DayField } from '../../components/form/DayField';
import type { FieldBinding } from '../../hooks/useForm';
import type { Period } from '../../ledger/filter/filter';
import { withEnd } from '../../ledger/filter/periods';
import { t } from '../../services/texts';

/** The two ends of a period, side by side where they fit. */
export function PeriodFields({ value, onChange }: FieldBinding<Period>): ReactNode {
  return (
    <ButtonRow>
      {(['from', 'to'] as const).map((end) => (
        <DayField
          key={end}
          label={t(`operations.filter.${end}`)}
          value={value[end] ?? ''}
          onChange={(day) => onChange(withEnd(value, end, day))}
          testID={`period-${end}`}
        />
      ))}
    </ButtonRow>
  );
}
