import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/Disc';
import { iconOr } from '../../components/Icon';
import { Words } from '../../components/Words';
import type { CategoryInput } from '../../ledger/categories';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';

interface Props {
  input: CategoryInput;
  /** Stands for the name until one is typed. */
  title: string;
  parentName?: string;
}

/** The category as it will look. It heads the form, so it stays in view while colours and icons scroll. */
export function CategoryPreview({ input, title, parentName }: Props): ReactNode {
  return (
    <View testID="category-preview" style={styles.preview}>
      <Disc icon={iconOr(input.icon, 'pricetag')} color={input.color} size={56} />
      <View style={styles.texts}>
        <Words variant="heading" role="heading" numberOfLines={2}>
          {input.name.trim() || title}
        </Words>
        <Words variant="label" tone="muted" numberOfLines={1}>
          {parentName ? t('categories.under', { name: parentName }) : t(`common.types.${input.kind}`)}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  texts: { flex: 1 },
});
