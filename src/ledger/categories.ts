// Adding, editing, reordering, deleting and merging categories.
import { categoriesUnder, selectCategoryTree, type CategoryTree } from './categoryTree';
import { isCategoryInUse } from './categoryUse';
import { nextVersion, requireLive, revised, tombstoneOf, type Command } from './command';
import { moved, nextSortOrder } from './ordering';
import type { Category, CategoryKind } from './records';
import { checkFields, refuse } from './refusal';
import { checkName, fold } from './text';

export interface CategoryInput {
  readonly id?: string;
  readonly name: string;
  readonly kind: CategoryKind;
  readonly parentId?: string;
  readonly color: string;
  readonly icon?: string;
}

export function namesakeAmong(categories: readonly Category[], name: string): Category | undefined {
  const wanted = fold(name);
  return categories.find((each) => fold(each.name) === wanted);
}

/** What a category, or a new one, can stand under. There are two levels, so nothing where it has children. */
export function possibleParents(tree: CategoryTree, kind: CategoryKind, category?: Category): Category[] {
  if (category && categoriesUnder(tree, kind, category).length > 0) return [];
  return categoriesUnder(tree, kind).filter(({ id }) => id !== category?.id);
}

export function saveCategory(input: CategoryInput): Command {
  return (ledger, device) => {
    const tree = selectCategoryTree(ledger);
    const previous = input.id ? requireLive(tree.listed, input.id) : undefined;
    const kind = previous?.kind ?? input.kind;
    const parent = tree.resolve(input.parentId);
    const inPlace = previous && tree.parentOf(previous) === parent ? previous : undefined;
    const { name, parentId } = checkFields({
      name: () => {
        const typed = checkName(input.name);
        // Namesakes that a sync has brought together can still be edited.
        if (inPlace && namesakeAmong([inPlace], typed)) return typed;
        const taken = namesakeAmong(categoriesUnder(tree, kind, parent), typed);
        return taken ? refuse('categories.nameTaken', { name: taken.name }) : typed;
      },
      parentId: () => {
        if (!input.parentId) return undefined;
        if (!parent || parent.deleted) refuse('problems.gone');
        return possibleParents(tree, kind, previous).includes(parent) ? parent.id : refuse('problems.badParent');
      },
    });
    const sortOrder = inPlace?.sortOrder ?? nextSortOrder(ledger.categories);
    const { color, icon } = input;
    return { categories: [{ ...nextVersion(previous, device), name, kind, parentId, color, icon, sortOrder }] };
  };
}

/** A category moves among its siblings, and its children go with it. */
export function moveCategory(id: string, step: 1 | -1): Command {
  return (ledger, device) => {
    const tree = selectCategoryTree(ledger);
    const category = requireLive(tree.listed, id);
    return { categories: moved(categoriesUnder(tree, category.kind, tree.parentOf(category)), id, step, device) };
  };
}

export function deleteCategory(id: string): Command {
  return (ledger, device) => {
    const category = requireLive(selectCategoryTree(ledger).listed, id);
    if (isCategoryInUse(ledger, category)) refuse('categories.inUse', { name: category.name });
    return { categories: [tombstoneOf(category, device)] };
  };
}

export function mergeTargets(tree: CategoryTree, source: Category): Category[] {
  return tree.listed.filter(({ id, kind }) => kind === source.kind && id !== source.id);
}

/** Leaves a pointer and rewrites no operation, so that what another phone logs there meanwhile still lands right. */
export function mergeCategory(sourceId: string, targetId: string): Command {
  return (ledger, device) => {
    const tree = selectCategoryTree(ledger);
    const source = requireLive(tree.listed, sourceId);
    const target = requireLive(tree.listed, targetId);
    if (!mergeTargets(tree, source).includes(target)) refuse('categories.badTarget');

    const pointer = (from: Category, into: Category): Category =>
      revised(from, { deleted: true, mergedInto: into.id }, device);
    const above = tree.parentOf(target);
    const newParent = above && above !== source ? above : target;
    const newSiblings = categoriesUnder(tree, source.kind, newParent);
    const children = categoriesUnder(tree, source.kind, source).map((child) => {
      if (child === target) return revised(child, { parentId: undefined, sortOrder: source.sortOrder }, device);
      const namesake = namesakeAmong(newSiblings, child.name);
      return namesake ? pointer(child, namesake) : revised(child, { parentId: newParent.id }, device);
    });
    return { categories: [pointer(source, target), ...children] };
  };
}
