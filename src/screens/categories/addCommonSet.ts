// The common categories, named in the device's language.
import { reportingFailure } from '../../components/overlay/ask';
import type { Command } from '../../ledger/command';
import { addCommonCategories } from '../../ledger/commonCategories';
import type { CategoryKind } from '../../ledger/records';
import { store } from '../../services/store';
import { t } from '../../services/texts';

export function commonSet(only?: CategoryKind): Command {
  return addCommonCategories((key) => t(`categories.common.${key}`), only);
}

/** Adds both kinds without a toast, which would cover the form that the user is in. */
export async function addCommonSet(): Promise<void> {
  await reportingFailure(() => store.run(commonSet()));
}
