// Adding and editing categories.
import { selectCategoryTree } from './categoryTree';
import { nextVersion, requireLive, type Command } from './command';
import { nextSortOrder } from './ordering';
import type { CategoryKind } from './records';
import { checkFields, refuse } from './refusal';
import { checkName } from './text';

export interface CategoryInput {
  readonly id?: string;
  readonly name: string;
  readonly kind: CategoryKind;
  readonly parentId?: string;
  readonly color: string;
  readonly icon?: string;
}

export function saveCategory(input: CategoryInput): Command {
  return (ledger, device) => {
    const tree = selectCategoryTree(ledger);
    const previous = input.id ? requireLive(tree.listed, input.id) : undefined;
    const kind = previous?.kind ?? input.kind;
    const { name, parentId } = checkFields({
      name: () => checkName(input.name),
      parentId: () => {
        if (!input.parentId) return undefined;
        const parent = requireLive(tree.listed, input.parentId);
        const hasChildren = previous && tree.listed.some((each) => tree.parentOf(each) === previous);
        const fits = parent.kind === kind && parent !== previous && !tree.parentOf(parent) && !hasChildren;
        return fits ? parent.id : refuse('problems.badParent');
      },
    });
    const sortOrder = previous?.sortOrder ?? nextSortOrder(ledger.categories);
    const { color, icon } = input;
    return { categories: [{ ...nextVersion(previous, device), name, kind, parentId, color, icon, sortOrder }] };
  };
}
