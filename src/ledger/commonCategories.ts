// A common set of categories, added only when the user asks for it.
import { SWATCHES } from '../styles/colors';
import { namesakeAmong } from './categories';
import { categoriesUnder, selectCategoryTree } from './categoryTree';
import { derivedId, EARLIEST_STAMP, stampAfter, type Command } from './command';
import { nextSortOrder } from './ordering';
import { indexById, type Category, type CategoryKind } from './records';

const COMMON = [
  ['groceries', 'expense', 'cart', 'green'],
  ['eatingOut', 'expense', 'restaurant', 'orange'],
  ['transport', 'expense', 'bus', 'blue'],
  ['home', 'expense', 'home', 'brown'],
  ['utilities', 'expense', 'flash', 'amber'],
  ['health', 'expense', 'medkit', 'red'],
  ['shopping', 'expense', 'bag-handle', 'pink'],
  ['leisure', 'expense', 'game-controller', 'purple'],
  ['travel', 'expense', 'airplane', 'cyan'],
  ['gifts', 'expense', 'gift', 'flame'],
  ['fees', 'expense', 'receipt', 'slate'],
  ['salary', 'income', 'briefcase', 'teal'],
  ['interest', 'income', 'trending-up', 'indigo'],
  ['otherIncome', 'income', 'cash', 'leaf'],
] as const;

export type CommonCategory = (typeof COMMON)[number][0];

/** The same on every phone and in every language, so two phones that both add the set end with one. */
export function commonCategoryId(key: CommonCategory): string {
  return derivedId('category', key);
}

/** Both kinds, unless `only` names one. */
export function addCommonCategories(nameOf: (key: CommonCategory) => string, only?: CategoryKind): Command {
  return (ledger, device) => {
    const stored = indexById(ledger.categories);
    const tree = selectCategoryTree(ledger);
    const first = nextSortOrder(ledger.categories);
    const categories = COMMON.flatMap(([key, kind, icon, swatch], at): Category[] => {
      const id = commonCategoryId(key);
      const previous = stored.get(id);
      // A merged one stays merged: bringing it back would move its operations again.
      if (previous && !tree.resolve(id)?.deleted) return [];
      const name = nameOf(key);
      if ((only && kind !== only) || namesakeAmong(categoriesUnder(tree, kind), name)) return [];
      // The earliest stamp lets another phone's renaming or deletion of the same category stand.
      const updatedAt = previous ? stampAfter(previous, device) : EARLIEST_STAMP;
      return [
        {
          id,
          name,
          kind,
          icon,
          color: SWATCHES[swatch],
          sortOrder: first + at,
          updatedAt,
          deleted: false,
        },
      ];
    });
    return { categories };
  };
}
