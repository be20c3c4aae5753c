import type { ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import type { FieldBinding } from '../../hooks/useForm';
import { UTILITIES, type Utility } from '../../ledger/records';
import { t } from '../../services/texts';

export function UtilityField({ error, ...choice }: FieldBinding<Utility>): ReactNode {
  const label = t('utilities.utility');
  const options = UTILITIES.map((value) => ({ value, label: t(`utilities.kinds.${value}`) }));
  return (
    <Field label={label} error={error}>
      <Segments label={label} options={options} {...choice} testID="utility" />
    </Field>
  );
}
