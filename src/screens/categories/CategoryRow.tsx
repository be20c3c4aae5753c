import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/Disc';
import { Icon, iconOr } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { Category } from '../../ledger/records';
import { SPACE } from '../../styles/tokens';

type Props = Pick<ComponentProps<typeof Row>, 'detail' | 'trailing' | 'onPress' | 'testID'> & {
  category: Category;
  /** Set in beneath its parent. */
  nested: boolean;
};

export function CategoryRow({ category, nested, ...row }: Props): ReactNode {
  const mark = (
    <View style={styles.mark}>
      {nested && <Icon name="return-down-forward" size={18} tone="muted" />}
      <Disc icon={iconOr(category.icon, 'pricetag')} color={category.color} size={nested ? 34 : 40} />
    </View>
  );
  return <Row {...row} label={category.name} leading={mark} />;
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s } });
