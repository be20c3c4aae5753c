// The icons and colours of utilities and premises.
import type { IconName } from '../../components/Icon';
import type { PremisesType, Utility } from '../../ledger/records';
import { SWATCHES } from '../../styles/colors';

export const UTILITY_MARKS: Readonly<Record<Utility, { icon: IconName; color: string }>> = {
  electricity: { icon: 'flash', color: SWATCHES.amber },
  water: { icon: 'water', color: SWATCHES.blue },
  gas: { icon: 'flame', color: SWATCHES.flame },
};

export const PREMISES_ICONS: Readonly<Record<PremisesType, IconName>> = {
  flat: 'business',
  house: 'home',
  garage: 'car',
  other: 'location',
};
