import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { Segments } from '../../components/form/Segments';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { PREMISES_TYPES, type Premises } from '../../ledger/records';
import { selectRegions } from '../../ledger/utilities/places';
import { deletePremises, savePremises, type PremisesInput } from '../../ledger/utilities/premises';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { DeleteButton, deletionTexts } from './DeleteButton';
import { openRegionForm } from './RegionForm';

/** No id has a space. */
const CREATE = 'new region';

/** Edits premises, or adds them. Resolves with what was saved, or with `deleted`. */
export function openPremisesForm(premises?: Premises): Promise<Premises | 'deleted' | undefined> {
  return present<Premises | 'deleted'>((close) => <PremisesForm premises={premises} close={close} />);
}

function PremisesForm({ premises, close }: { premises?: Premises; close: Close<Premises | 'deleted'> }): ReactNode {
  const regions = useLedger(selectRegions);
  const form = useForm<PremisesInput>(premises ?? { name: '', type: 'flat', regionId: regions[0]?.id ?? '' });
  const chooseRegion = async (picked: string): Promise<void> => {
    const regionId = picked === CREATE ? (await openRegionForm())?.id : picked;
    if (regionId) form.change({ regionId });
  };
  const region = { label: t('utilities.region.title'), hint: t('utilities.region.hint'), error: form.errors.regionId };
  return (
    <FormSheet
      title={t(premises ? 'utilities.premises.edit' : 'utilities.premises.add')}
      actions={
        premises && (
          <DeleteButton
            command={deletePremises(premises.id)}
            {...deletionTexts('premises', premises.name)}
            onDeleted={() => close('deleted')}
          />
        )
      }
      form={form}
      onClose={close}
      onSave={async (input) => close((await store.run(savePremises(input))).change.premises?.[0])}
    >
      <TextField label={t('common.name')} autoFocus={!premises} {...form.bind('name')} testID="premises-name" />
      <Field label={t('utilities.premises.type')}>
        <Segments
          label={t('utilities.premises.type')}
          options={PREMISES_TYPES.map((value) => ({ value, label: t(`utilities.premises.types.${value}`) }))}
          {...form.bind('type')}
          testID="premises-type"
        />
      </Field>
      {regions.length > 0 ? (
        <SelectField
          {...region}
          icon="map-outline"
          options={[
            ...regions.map(({ id, name }) => ({ value: id, label: name })),
            { value: CREATE, label: t('utilities.region.create') },
          ]}
          value={form.values.regionId}
          onChange={chooseRegion}
          testID="premises-region"
        />
      ) : (
        <Field {...region}>
          <Button
            label={t('utilities.region.add')}
            icon="add"
            look="outlined"
            onPress={() => chooseRegion(CREATE)}
            testID="add-region"
          />
        </Field>
      )}
    </FormSheet>
  );
}
