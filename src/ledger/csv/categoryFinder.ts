// Finds the categories that a file's rows name, and makes those that the ledger lacks.
import { suggestedSwatch } from '../../styles/colors';
import { selectCategoryTree } from '../categoryTree';
import { nextVersion, type Device } from '../command';
import type { Ledger } from '../ledger';
import { MAX_IMPORTED_NAMES } from '../limits';
import { nextSortOrder } from '../ordering';
import type { Category, CategoryKind } from '../records';
import { refuse } from '../refusal';
import { pathOf, readCategoryCell, writeCategoryCell } from './categoryCells';
import { nameKey, readCell, type FileRow } from './columns';

type FiledType = CategoryKind | 'refund';

/** Where a row is filed. */
export interface Filing {
  /** The category cell as an export would write it. */
  readonly cell: string;
  readonly adjustment?: true;
  /** An income that is taken for a refund only because the ledger has its category among the expenses. */
  readonly impliedRefund?: boolean;
  /** Makes the category where need be, so it is called only for rows that are added. */
  readonly categoryId?: () => string;
}

export interface CategoryFinder {
  readonly filingOf: (row: FileRow, type: FiledType) => Filing;
  readonly made: readonly Category[];
}

const keyOf = (kind: CategoryKind, path: readonly string[]): string => JSON.stringify([kind, ...path.map(nameKey)]);

export function categoryFinder(ledger: Ledger, device: Device, impliesRefunds: boolean): CategoryFinder {
  const tree = selectCategoryTree(ledger);
  const byPath = new Map(tree.listed.map((category) => [keyOf(category.kind, pathOf(category, tree)), category]));
  const present = new Map(byPath);
  // A child can be named without its parent, unless another has its name.
  const byName = new Map<string, Category | undefined>();
  for (const category of tree.listed) {
    const key = keyOf(category.kind, [category.name]);
    byName.set(key, byName.has(key) ? undefined : category);
  }
  const find = (kind: CategoryKind, path: readonly string[]): Category | undefined =>
    present.get(keyOf(kind, path)) ?? byName.get(keyOf(kind, path));

  const firstPlace = nextSortOrder(ledger.categories);
  const made: Category[] = [];
  const make = (kind: CategoryKind, path: readonly string[]): Category => {
    const found = byPath.get(keyOf(kind, path));
    if (found) return found;
    const parent = path.length > 1 ? make(kind, path.slice(0, 1)) : undefined;
    if (byPath.size >= MAX_IMPORTED_NAMES) refuse('csv.tooManyCategories', { max: MAX_IMPORTED_NAMES });
    const category: Category = {
      ...nextVersion(undefined, device),
      name: path[path.length - 1] as string,
      kind,
      parentId: parent?.id,
      color: parent?.color ?? suggestedSwatch(byPath.size),
      sortOrder: firstPlace + made.length,
    };
    made.push(category);
    byPath.set(keyOf(kind, path), category);
    return category;
  };

  const file = (cell: string, type: FiledType): Filing => {
    const { path, mark } = readCategoryCell(cell);
    if (mark === 'adjustment') return { cell: writeCategoryCell({ path, mark }), adjustment: true };
    if (mark && type === 'expense') refuse('csv.refundedExpense');
    const statedRefund = type === 'refund' || mark === 'refund';
    if (path.length === 0) return statedRefund ? refuse('csv.refundCategory') : { cell: '' };
    const impliedRefund = !statedRefund && type === 'income' && !find('income', path) && !!find('expense', path);
    const refund = statedRefund || (impliedRefund && impliesRefunds);
    const kind = refund || type === 'expense' ? 'expense' : 'income';
    let category = find(kind, path);
    return {
      cell: writeCategoryCell({ path: category ? pathOf(category, tree) : path, mark: refund ? 'refund' : undefined }),
      impliedRefund,
      categoryId: () => (category ??= make(kind, path)).id,
    };
  };

  const filings = new Map<string, Filing>();
  const filingOf = (row: FileRow, type: FiledType): Filing => {
    const key = `${type} ${row.category}`;
    const filing = filings.get(key) ?? readCell(row, 'category', (cell) => file(cell, type));
    filings.set(key, filing);
    return filing;
  };
  return { filingOf, made };
}
