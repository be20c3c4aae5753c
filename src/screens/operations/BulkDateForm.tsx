import type { ReactNode } from 'react';
import { DayField } from '../../components/form/DayField';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import type { Day } from '../../ledger/days';
import { t } from '../../services/texts';

interface Props {
  onSave: (date: Day) => Promise<void>;
  onClose: () => void;
}

/** Asks for the day that the selected operations move to. */
export function BulkDateForm({ onSave, onClose }: Props): ReactNode {
  const form = useForm({ date: useToday() });
  return (
    <FormSheet
      title={t('operations.bulk.date.title')}
      form={form}
      onSave={({ date }) => onSave(date)}
      onClose={onClose}
    >
      <DayField label={t('common.date')} {...form.bind('date')} testID="bulk-day" />
    </FormSheet>
  );
}
