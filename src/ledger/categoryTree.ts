// Categories as the user sees them: merges followed, and two levels whatever a sync has joined.
import { createSelector } from 'reselect';
import { bySortOrder } from './ordering';
import { alive, indexById, type Category, type CategoryKind, type Tables } from './records';

export interface CategoryTree {
  /** Live categories of both kinds in the user's order, each parent followed by its children. */
  readonly listed: readonly Category[];
  /** The category that an operation's `categoryId` counts under. It is a deleted one only after a sync or an undo. */
  readonly resolve: (id: string | undefined) => Category | undefined;
  /** The top-level category above a resolved one; undefined for a top-level one. */
  readonly parentOf: (category: Category) => Category | undefined;
}

/** Follows pointers to their end. A cycle, which two phones can make, ends at its lowest id. */
function follow(start: Category, next: (category: Category) => Category | undefined): Category {
  const path: Category[] = [];
  let current = start;
  while (!path.includes(current)) {
    path.push(current);
    current = next(current) ?? current;
  }
  return path.slice(path.indexOf(current)).reduce((lowest, each) => (each.id < lowest.id ? each : lowest));
}

export const selectCategoryTree = createSelector(
  [(tables: Pick<Tables, 'categories'>) => tables.categories],
  (categories): CategoryTree => {
    const stored = indexById(categories);
    const endOf = (category: Category): Category => follow(category, ({ mergedInto = '' }) => stored.get(mergedInto));
    // The end of a cycle carries a tombstone and a pointer, but it is the category that stays.
    const ends = indexById(
      categories
        .filter((category) => endOf(category) === category)
        .map((category) => (category.mergedInto ? { ...category, mergedInto: undefined, deleted: false } : category)),
    );
    const resolved = new Map(categories.map((category) => [category.id, ends.get(endOf(category).id)]));
    const resolve = (id = ''): Category | undefined => resolved.get(id);

    const parents = new Map<string, Category>();
    for (const category of ends.values()) {
      const top = follow(category, ({ parentId, kind }) => {
        const parent = resolve(parentId);
        return parent?.kind === kind && !parent.deleted ? parent : undefined;
      });
      if (top !== category) parents.set(category.id, top);
    }

    const live = alive([...ends.values()]).sort(bySortOrder);
    const families = new Map(
      live.flatMap((each) => (parents.has(each.id) ? [] : [[each, [each]] as [Category, Category[]]])),
    );
    for (const child of live) {
      const parent = parents.get(child.id);
      if (parent) families.get(parent)?.push(child);
    }
    const listed = [...families.values()].flat();
    return { listed, resolve, parentOf: ({ id }) => parents.get(id) };
  },
);

/** The children of `parent` or, without one, the top-level categories of a kind, in the user's order. */
export function categoriesUnder(tree: CategoryTree, kind: CategoryKind, parent?: Category): Category[] {
  return tree.listed.filter((each) => each.kind === kind && tree.parentOf(each)?.id === parent?.id);
}
