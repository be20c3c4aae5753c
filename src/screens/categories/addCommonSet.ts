import { reportingFailure } from '../../components/overlay/ask';
import { addCommonCategories } from '../../ledger/commonCategories';
import { store } from '../../services/store';
import { t } from '../../services/texts';

/** Adds the common categories, named in the device's language. */
export async function addCommonSet(): Promise<void> {
  await reportingFailure(() => store.run(addCommonCategories((key) => t(`categories.common.${key}`))));
}
