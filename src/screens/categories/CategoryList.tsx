import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { MoveButtons } from '../../components/MoveButtons';
import { reportingFailure } from '../../components/overlay/ask';
import { useLedger } from '../../hooks/useLedger';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { moveCategory } from '../../ledger/categories';
import { categoriesUnder, selectCategoryTree } from '../../ledger/categoryTree';
import { selectOperationCounts } from '../../ledger/categoryUse';
import type { Category, CategoryKind } from '../../ledger/records';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { openCategoryFormWithUndo } from './CategoryForm';
import { CategoryRow } from './CategoryRow';

/** The categories of one kind, to edit or to reorder. A parent's count includes its children's. */
export function CategoryList({ kind, reordering }: { kind: CategoryKind; reordering: boolean }): ReactNode {
  const tree = useLedger(selectCategoryTree);
  const counts = useScreenLedger(selectOperationCounts);

  const rowsUnder = (parent?: Category): ReactNode[] =>
    categoriesUnder(tree, kind, parent).flatMap((category, position, siblings) => {
      const { id, name } = category;
      const family = [category, ...categoriesUnder(tree, kind, category)];
      const count = family.reduce((sum, each) => sum + (counts?.get(each.id) ?? 0), 0);
      const move = (step: 1 | -1): void => void reportingFailure(() => store.run(moveCategory(id, step)));
      const mode = reordering
        ? { trailing: <MoveButtons name={name} position={position} count={siblings.length} onMove={move} /> }
        : {
            detail: count > 0 ? t('categories.operations', { count }) : undefined,
            onPress: () => openCategoryFormWithUndo(kind, category),
          };
      return [
        <CategoryRow key={id} category={category} nested={!!parent} testID={`category-row-${id}`} {...mode} />,
        ...rowsUnder(category),
      ];
    });
  return <Group>{rowsUnder()}</Group>;
}
