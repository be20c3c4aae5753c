// The form that adds or edits a category, and leads to deleting or merging it.
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { IconField, type NamedIcon } from '../../components/form/IconField';
import { SelectField } from '../../components/form/SelectField';
import { SwatchField } from '../../components/form/SwatchField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { present, type Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { possibleParents, saveCategory, type CategoryInput } from '../../ledger/categories';
import { selectCategoryTree } from '../../ledger/categoryTree';
import type { Receipt } from '../../ledger/command';
import type { Category, CategoryKind } from '../../ledger/records';
import { currentLedger, store } from '../../services/store';
import { t } from '../../services/texts';
import { suggestedSwatch } from '../../styles/colors';
import { CategoryPreview } from './CategoryPreview';
import { deleteOrMerge, openMergeSheet } from './MergeSheet';

// prettier-ignore
const ICONS: readonly NamedIcon[] = [
  'pricetag', 'cart', 'restaurant', 'cafe', 'bag-handle', 'shirt',
  'home', 'flash', 'call', 'construct', 'bus', 'car',
  'medkit', 'barbell', 'heart', 'people', 'paw', 'gift',
  'airplane', 'game-controller', 'book', 'school', 'receipt', 'card',
  'briefcase', 'cash', 'wallet', 'business', 'trending-up', 'lock-closed',
];

interface Props {
  kind: CategoryKind;
  category?: Category;
  close: Close<Receipt>;
}

function presentForm(kind: CategoryKind, category?: Category): Promise<Receipt | undefined> {
  return present<Receipt>((close) => <CategoryForm kind={kind} category={category} close={close} />);
}

/** Edits a category, or adds one of a kind, for another form to use. Resolves with the saved category. */
export async function openCategoryForm(kind: CategoryKind, category?: Category): Promise<Category | undefined> {
  return (await presentForm(kind, category))?.change.categories?.[0];
}

export async function openCategoryFormWithUndo(kind: CategoryKind, category?: Category): Promise<void> {
  const receipt = await presentForm(kind, category);
  if (receipt) offerUndo(receipt, t(category ? 'categories.saved' : 'categories.added'));
}

function CategoryForm({ kind, category, close }: Props): ReactNode {
  const tree = useLedger(selectCategoryTree);
  const form = useForm(() => ({
    id: category?.id,
    name: category?.name ?? '',
    kind: category?.kind ?? kind,
    parentId: (category && tree.parentOf(category)?.id) ?? '',
    color: category?.color ?? suggestedSwatch(currentLedger().categories.length),
    icon: category?.icon ?? 'pricetag',
  }));
  const title = t(category ? 'categories.editTitle' : 'categories.newTitle');
  const parents = possibleParents(tree, form.values.kind, category).map(({ id, name }) => ({ value: id, label: name }));
  const leaveBy = (removal: () => Promise<boolean>): Promise<void> =>
    form.submit(async () => (await removal()) && close());
  const save = (input: CategoryInput): Promise<void> => store.run(saveCategory(input)).then(close);

  return (
    <FormSheet
      title={title}
      header={
        <CategoryPreview input={form.values} title={title} parentName={tree.resolve(form.values.parentId)?.name} />
      }
      actions={
        category && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            onPress={() => leaveBy(() => deleteOrMerge(category))}
            testID="delete-category"
          />
        )
      }
      form={form}
      onClose={close}
      onSave={save}
    >
      <TextField label={t('common.name')} autoFocus={!category} {...form.bind('name')} testID="category-name" />
      {(parents.length > 0 || form.values.parentId !== '') && (
        <SelectField
          label={t('categories.parent')}
          icon="folder-outline"
          options={[{ value: '', label: t('categories.noParent') }, ...parents]}
          {...form.bind('parentId')}
          // Another parent may free a taken name, so the name's error clears too.
          onChange={(parentId) => form.change({ parentId, name: form.values.name })}
          testID="category-parent"
        />
      )}
      <SwatchField {...form.bind('color')} />
      <IconField choices={ICONS} {...form.bind('icon')} />
      {category && (
        <Button
          label={t('categories.mergeAway')}
          icon="git-merge-outline"
          look="outlined"
          onPress={() => leaveBy(() => openMergeSheet(category))}
          testID="merge-category"
        />
      )}
    </FormSheet>
  );
}
