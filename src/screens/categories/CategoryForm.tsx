import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { SwatchField } from '../../components/form/SwatchField';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import { saveCategory, type CategoryInput } from '../../ledger/categories';
import type { Category, CategoryKind } from '../../ledger/records';
import { currentLedger, store } from '../../services/store';
import { t } from '../../services/texts';
import { suggestedSwatch } from '../../styles/colors';

interface Props {
  kind: CategoryKind;
  category?: Category;
  close: Close<Category>;
}

/** Edits a category, or adds one of a kind. Resolves with the saved category. */
export function openCategoryForm(kind: CategoryKind, category?: Category): Promise<Category | undefined> {
  return present<Category>((close) => <CategoryForm kind={kind} category={category} close={close} />);
}

function CategoryForm({ kind, category, close }: Props): ReactNode {
  const form = useForm(() => ({
    name: '',
    kind,
    color: suggestedSwatch(currentLedger().categories.length),
    ...category,
  }));
  const save = async (input: CategoryInput): Promise<void> =>
    close((await store.run(saveCategory(input))).change.categories?.[0]);
  return (
    <FormSheet
      title={t(category ? 'categories.editTitle' : 'categories.newTitle')}
      form={form}
      onClose={close}
      onSave={save}
    >
      <TextField label={t('common.name')} autoFocus={!category} {...form.bind('name')} testID="category-name" />
      <SwatchField {...form.bind('color')} />
    </FormSheet>
  );
}
