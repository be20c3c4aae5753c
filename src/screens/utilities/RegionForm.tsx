import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import type { Region } from '../../ledger/records';
import { deleteRegion, saveRegion } from '../../ledger/utilities/tariffs';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { DeleteButton, deletionTexts } from './DeleteButton';

/** Edits a region, or adds one. Resolves with the saved region. */
export function openRegionForm(region?: Region): Promise<Region | undefined> {
  return present<Region>((close) => <RegionForm region={region} close={close} />);
}

function RegionForm({ region, close }: { region?: Region; close: Close<Region> }): ReactNode {
  const form = useForm({ id: region?.id, name: region?.name ?? '' });
  return (
    <FormSheet
      title={t(region ? 'utilities.region.edit' : 'utilities.region.add')}
      actions={
        region && (
          <DeleteButton command={deleteRegion(region.id)} {...deletionTexts('region', region.name)} onDeleted={close} />
        )
      }
      form={form}
      onClose={close}
      onSave={async (input) => close((await store.run(saveRegion(input))).change.regions?.[0])}
    >
      <TextField
        label={t('common.name')}
        hint={t('utilities.region.hint')}
        autoFocus={!region}
        {...form.bind('name')}
        testID="region-name"
      />
    </FormSheet>
  );
}
