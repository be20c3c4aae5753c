import { useState, type ReactNode } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { DayField } from '../../components/form/DayField';
import type { FieldBinding } from '../../hooks/useForm';
import type { Day } from '../../ledger/days';
import type { Period } from '../../ledger/filter/filter';
import { isReversed } from '../../ledger/filter/periods';
import { t } from '../../services/texts';

/** The two ends of a period, side by side where they fit. If they cross, the one last moved says so. */
export function PeriodFields({ value, onChange }: FieldBinding<Period>): ReactNode {
  const [moved, setMoved] = useState<keyof Period>('to');
  const move = (end: keyof Period, day: Day): void => {
    setMoved(end);
    onChange({ from: value.from, to: value.to, [end]: day });
  };
  return (
    <ButtonRow>
      {(['from', 'to'] as const).map((end) => (
        <DayField
          key={end}
          label={t(`operations.filter.${end}`)}
          value={value[end] ?? ''}
          error={end === moved && isReversed(value) ? t(`reports.reversed.${end}`) : undefined}
          onChange={(day) => move(end, day)}
          testID={`period-${end}`}
        />
      ))}
    </ButtonRow>
  );
}
