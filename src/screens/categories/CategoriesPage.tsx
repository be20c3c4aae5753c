// The catalogue: expense and income categories as two lists.
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Segments } from '../../components/form/Segments';
import { IconButton } from '../../components/IconButton';
import { runUndoable } from '../../components/overlay/undoable';
import { Screen } from '../../components/Screen';
import { useLedger } from '../../hooks/useLedger';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { CATEGORY_KINDS, type CategoryKind } from '../../ledger/records';
import { t } from '../../services/texts';
import { commonSet } from './addCommonSet';
import { openCategoryFormWithUndo } from './CategoryForm';
import { CategoryList } from './CategoryList';

export function CategoriesPage(): ReactNode {
  const { listed } = useLedger(selectCategoryTree);
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [reordering, setReordering] = useState(false);
  const count = listed.filter((category) => category.kind === kind).length;
  const add = (): Promise<void> => openCategoryFormWithUndo(kind);
  // Someone who has built the other list already wants only this one filled.
  const addCommon = (): Promise<boolean> =>
    runUndoable(commonSet(listed.length > 0 ? kind : undefined), t('categories.commonAdded'));

  const actions = reordering ? (
    <Button label={t('common.done')} look="plain" onPress={() => setReordering(false)} testID="reorder-done" />
  ) : (
    <>
      {count > 1 && (
        <IconButton
          icon="swap-vertical"
          label={t('common.reorder')}
          onPress={() => setReordering(true)}
          testID="reorder-categories"
        />
      )}
      <IconButton icon="add-circle-outline" label={t('categories.add')} onPress={add} testID="add-category" />
    </>
  );
  return (
    <Screen title={t('categories.title')} actions={actions}>
      <Segments
        label={t('categories.kind')}
        options={CATEGORY_KINDS.map((value) => ({ value, label: t(`common.types.${value}`) }))}
        value={kind}
        onChange={setKind}
        tone={kind === 'income' ? 'income' : 'accent'}
        testID="category-kind"
      />
      {count > 0 ? (
        <CategoryList kind={kind} reordering={reordering} />
      ) : (
        <EmptyState icon="pricetags-outline" title={t(`categories.empty.${kind}`)} hint={t('categories.emptyHint')}>
          <Button label={t('categories.addCommon')} onPress={addCommon} testID="add-common-categories" />
          <Button label={t('categories.addOwn')} look="outlined" tone="text" onPress={add} />
        </EmptyState>
      )}
    </Screen>
  );
}
