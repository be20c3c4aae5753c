import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useLedger } from '../../hooks/useLedger';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { CATEGORY_KINDS } from '../../ledger/records';
import { t } from '../../services/texts';
import { openCategoryForm } from './CategoryForm';

export function CategoriesPage(): ReactNode {
  const { listed } = useLedger(selectCategoryTree);
  return (
    <Screen title={t('categories.title')}>
      {CATEGORY_KINDS.map((kind) => (
        <Group key={kind} heading={t(`common.types.${kind}`)}>
          {listed
            .filter((category) => category.kind === kind)
            .map((category) => (
              <Row key={category.id} label={category.name} onPress={() => openCategoryForm(kind, category)} />
            ))}
          <Row icon="add" label={t('categories.add')} onPress={() => openCategoryForm(kind)} />
        </Group>
      ))}
    </Screen>
  );
}
