// The category column: `Food > Café`, `Food (refund)` or `(adjustment)`. So the type column keeps to its three words.
import type { CategoryTree } from '../categoryTree';
import { natureOf } from '../filter/countsAs';
import type { Category, Operation } from '../records';
import { refuse } from '../refusal';
import { checkName } from '../text';

export interface CategoryCell {
  /** No name, a name, or a parent's and then a child's. */
  readonly path: readonly string[];
  readonly mark?: 'refund' | 'adjustment';
}

const SEPARATOR = ' > ';
const MARK = /(?:^| )\((refund|adjustment)\)$/i;
// Where a name itself holds the separator or a mark, a backslash goes before it.
const SPECIAL = /(^| )(\\*(?:>|\((?:refund|adjustment)\)))/gi;
const ESCAPED = /(^| )\\(\\*(?:>|\((?:refund|adjustment)\)))/gi;

export function pathOf(category: Category | undefined, tree: CategoryTree): string[] {
  return [category && tree.parentOf(category), category].flatMap((each) => each?.name ?? []);
}

export function writeCategoryCell({ path, mark }: CategoryCell): string {
  const names = path.map((name) => name.replace(SPECIAL, '$1\\$2')).join(SEPARATOR);
  return mark ? `${names} (${mark})`.trim() : names;
}

export function readCategoryCell(cell: string): CategoryCell {
  const mark = MARK.exec(cell)?.[1]?.toLowerCase() as CategoryCell['mark'];
  const names = cell.replace(MARK, '');
  const path = names ? names.split(SEPARATOR) : [];
  if (path.length > 2) refuse('csv.deepCategory');
  if (path.length > 0 && mark === 'adjustment') refuse('csv.adjustmentCategory');
  return { path: path.map((name) => checkName(name.replace(ESCAPED, '$1$2'))), mark };
}

/** Gives an operation's cell, working each one out once. */
export function categoryCellWriter(tree: CategoryTree): (operation: Operation) => string {
  const plain = new Map<string | undefined, string>();
  const refunded = new Map<string | undefined, string>();
  return (operation) => {
    const { categoryId } = operation;
    const nature = natureOf(operation, tree);
    if (nature === 'adjustment') return writeCategoryCell({ path: [], mark: nature });
    const mark = nature === 'refund' ? nature : undefined;
    const cells = mark ? refunded : plain;
    if (!cells.has(categoryId)) {
      cells.set(categoryId, writeCategoryCell({ path: pathOf(tree.resolve(categoryId), tree), mark }));
    }
    return cells.get(categoryId) as string;
  };
}
