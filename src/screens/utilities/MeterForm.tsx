import type { ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { Segments } from '../../components/form/Segments';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import type { Meter } from '../../ledger/records';
import { deleteMeter, saveMeter, UNITS_OF, type MeterInput } from '../../ledger/utilities/premises';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { DeleteButton, deletionTexts } from './DeleteButton';
import { UtilityField } from './UtilityField';

interface Props {
  premisesId: string;
  meter?: Meter;
  close: Close;
}

export function openMeterForm(premisesId: string, meter?: Meter): void {
  void present((close) => <MeterForm premisesId={premisesId} meter={meter} close={close} />);
}

function MeterForm({ premisesId, meter, close }: Props): ReactNode {
  const form = useForm<MeterInput>(meter ?? { premisesId, utility: 'electricity', name: '', unit: 'kWh' });
  const units = UNITS_OF[form.values.utility];
  const usualName = t(`utilities.kinds.${form.values.utility}`);
  const save = async (input: MeterInput): Promise<void> => {
    await store.run(saveMeter({ ...input, name: input.name.trim() || usualName }));
    close();
  };
  return (
    <FormSheet
      title={t(meter ? 'utilities.meter.edit' : 'utilities.meter.add')}
      actions={
        meter && (
          <DeleteButton command={deleteMeter(meter.id)} {...deletionTexts('meter', meter.name)} onDeleted={close} />
        )
      }
      form={form}
      onClose={close}
      onSave={save}
    >
      <UtilityField
        {...form.bind('utility')}
        onChange={(utility) =>
          form.change({ ...form.values, utility, unit: utility === meter?.utility ? meter.unit : UNITS_OF[utility][0] })
        }
      />
      <TextField
        label={t('common.name')}
        placeholder={usualName}
        hint={t('utilities.meter.nameHint')}
        {...form.bind('name')}
        testID="meter-name"
      />
      {units.length > 1 && (
        <Field label={t('utilities.meter.unit')}>
          <Segments
            label={t('utilities.meter.unit')}
            options={units.map((value) => ({ value, label: t(`utilities.units.${value}`) }))}
            {...form.bind('unit')}
            testID="meter-unit"
          />
        </Field>
      )}
    </FormSheet>
  );
}
