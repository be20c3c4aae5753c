// How a category goes: deleted while nothing refers to it, otherwise merged into one that the user picks.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { askToConfirm } from '../../components/overlay/ask';
import { Sheet } from '../../components/overlay/Sheet';
import { present, type Close } from '../../components/overlay/stack';
import { runUndoable } from '../../components/overlay/undoable';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { deleteCategory, mergeCategory, mergeTargets } from '../../ledger/categories';
import { categoriesUnder, selectCategoryTree } from '../../ledger/categoryTree';
import { isCategoryInUse } from '../../ledger/categoryUse';
import type { Category } from '../../ledger/records';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { CategoryRow } from './CategoryRow';

interface Props {
  source: Category;
  /** Why the user is here without having asked to merge. */
  reason?: string;
  close: Close<true>;
}

/** Resolves with whether the category was merged. */
export async function openMergeSheet(source: Category, reason?: string): Promise<boolean> {
  return (await present<true>((close) => <MergeSheet source={source} reason={reason} close={close} />)) ?? false;
}

/** Resolves with whether the category is gone. */
export async function deleteOrMerge(category: Category): Promise<boolean> {
  const { id, name } = category;
  if (isCategoryInUse(await store.whole(), category)) return openMergeSheet(category, t('categories.inUse', { name }));
  return runUndoable(deleteCategory(id), t('categories.deleted', { name }));
}

function MergeSheet({ source, reason, close }: Props): ReactNode {
  const tree = useLedger(selectCategoryTree);
  const targets = mergeTargets(tree, source);

  const mergeInto = async (target: Category): Promise<void> => {
    const names = { source: source.name, target: target.name };
    const hasChildren = categoriesUnder(tree, source.kind, source).some((child) => child !== target);
    const agreed = await askToConfirm({
      title: t('categories.mergeQuestion', names),
      body: t(hasChildren ? 'categories.mergeFamily' : 'categories.mergeEffect', names),
      confirmLabel: t('categories.merge'),
    });
    if (agreed && (await runUndoable(mergeCategory(source.id, target.id), t('categories.merged', names)))) close(true);
  };

  return (
    <Sheet title={t('categories.mergeTitle', { name: source.name })} onClose={close}>
      {reason !== undefined && <Notice text={reason} testID="category-in-use" />}
      {targets.length === 0 ? (
        <EmptyState icon="git-merge-outline" title={t('categories.noTarget')} hint={t('categories.noTargetHint')} />
      ) : (
        <View style={styles.list}>
          <Words variant="label" tone="muted" style={styles.prompt}>
            {t('categories.chooseTarget')}
          </Words>
          {targets.map((target) => (
            <CategoryRow
              key={target.id}
              category={target}
              nested={targets.some((each) => each === tree.parentOf(target))}
              trailing={null}
              onPress={() => mergeInto(target)}
              testID={`merge-into-${target.id}`}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACE.l }, prompt: { marginHorizontal: SPACE.l } });
