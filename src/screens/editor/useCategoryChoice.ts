// What a picker of categories offers: those of one kind, none at all, and a way to create one in place.
import type { OptionPickerProps } from '../../components/form/OptionPicker';
import { useLedger } from '../../hooks/useLedger';
import { selectCategoryTree } from '../../ledger/categoryTree';
import type { CategoryKind } from '../../ledger/records';
import { t } from '../../services/texts';
import { openCategoryForm } from '../categories/CategoryForm';

/** No id has a space. */
const CREATE = 'new category';

export function useCategoryChoice(
  kind: CategoryKind,
  value: string,
  onChoose: (id: string) => void,
): Omit<OptionPickerProps<string>, 'label'> {
  const tree = useLedger(selectCategoryTree);
  const options = tree.listed
    .filter((category) => category.kind === kind)
    .map((category) => ({
      value: category.id,
      label: [tree.parentOf(category)?.name, category.name].filter(Boolean).join(' › '),
    }));
  const onChange = async (picked: string): Promise<void> => {
    const id = picked === CREATE ? (await openCategoryForm(kind))?.id : picked;
    if (id !== undefined) onChoose(id);
  };
  return {
    value: tree.resolve(value)?.id ?? '',
    onChange,
    options: [
      { value: '', label: t('common.uncategorised') },
      ...options,
      { value: CREATE, label: t('editor.newCategory') },
    ],
  };
}
