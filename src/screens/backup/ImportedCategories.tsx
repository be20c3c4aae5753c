import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/Words';
import type { ImportPlan } from '../../ledger/csv/import';
import { CATEGORY_KINDS, indexById } from '../../ledger/records';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';

/** The categories that an import makes. */
export function ImportedCategories({ plan: { basis, change } }: { plan: ImportPlan }): ReactNode {
  const byId = indexById([...basis.categories, ...change.categories]);
  return CATEGORY_KINDS.map((kind) => {
    const names = change.categories
      .filter((category) => category.kind === kind)
      .map(({ name, parentId = '' }) => [byId.get(parentId)?.name, name].filter(Boolean).join(' › '));
    return (
      names.length > 0 && (
        <View key={kind} style={styles.part}>
          <Words variant="bodyStrong" role="heading">
            {t(`csv.preview.newCategories.${kind}`)}
          </Words>
          <Words tone="muted">{names.join(', ')}</Words>
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({ part: { gap: SPACE.xs } });
