// What each list of the filter offers.
import { createSelector } from 'reselect';
import { iconOr, type IconName } from '../../components/Icon';
import { selectAccounts } from '../../ledger/accounts';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { UNCATEGORISED } from '../../ledger/filter/filter';
import type { Ledger } from '../../ledger/ledger';
import { CATEGORY_KINDS } from '../../ledger/records';
import { currencyName } from '../../services/currencyName';
import { t } from '../../services/texts';
import { SWATCHES } from '../../styles/colors';

export type ListPart = 'accountIds' | 'categoryIds' | 'currencyCodes';

export interface Choice {
  readonly value: string;
  readonly label: string;
  readonly detail?: string;
  readonly disc?: { readonly icon: IconName; readonly color: string };
  /** The heading that it stands under. */
  readonly section?: string;
  /** The choice that includes this one. */
  readonly parent?: string;
}

export const SELECT_CHOICES: Record<ListPart, (ledger: Ledger) => readonly Choice[]> = {
  accountIds: createSelector([selectAccounts], (accounts) =>
    [...accounts]
      .sort((a, b) => Number(a.archived) - Number(b.archived))
      .map(({ id, name, currencyCode, icon, color, archived }) => ({
        value: id,
        label: name,
        detail: currencyCode,
        disc: { icon: iconOr(icon, 'wallet'), color },
        section: archived ? t('operations.filter.archived') : undefined,
      })),
  ),
  categoryIds: createSelector([selectCategoryTree], (tree): Choice[] => [
    ...CATEGORY_KINDS.flatMap((kind) => tree.listed.filter((category) => category.kind === kind)).map((category) => ({
      value: category.id,
      label: category.name,
      disc: { icon: iconOr(category.icon, 'pricetag'), color: category.color },
      section: t(`common.types.${category.kind}`),
      parent: tree.parentOf(category)?.id,
    })),
    {
      value: UNCATEGORISED,
      label: t('common.uncategorised'),
      disc: { icon: 'help', color: SWATCHES.slate },
      section: t('operations.filter.rest'),
    },
  ]),
  currencyCodes: createSelector([selectAccounts], (accounts) =>
    [...new Set(accounts.map((account) => account.currencyCode))].map((code) => ({
      value: code,
      label: code,
      detail: currencyName(code),
    })),
  ),
};
