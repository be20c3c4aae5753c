import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, iconOr } from '../../components/Icon';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useColors } from '../../context/Palette';
import type { Category } from '../../ledger/records';
import { inkOn, readableShade, tint } from '../../styles/colors';
import { RADIUS, SIZE } from '../../styles/tokens';

interface Props {
  category: Category;
  chosen: boolean;
  columns: number;
  onPress: (id: string) => void;
}

export const CategoryTile = memo(function CategoryTile({
  category: { id, name, color, icon },
  chosen,
  columns,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const ink = chosen ? inkOn(color) : undefined;
  return (
    <Touch
      role="radio"
      label={name}
      aria-checked={chosen}
      onPress={() => onPress(id)}
      testID={`category-chip-${id}`}
      style={[styles.cell, { width: `${100 / columns}%` }]}
    >
      <View style={[styles.tile, { backgroundColor: chosen ? color : tint(color) }]}>
        <Icon
          name={chosen ? 'checkmark-circle' : iconOr(icon, 'pricetag')}
          size={20}
          color={ink ?? readableShade(colors, color)}
        />
        <Words
          variant="caption"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          style={[styles.name, { color: ink ?? colors.text }]}
        >
          {name}
        </Words>
      </View>
    </Touch>
  );
});

const styles = StyleSheet.create({
  cell: { padding: 2 },
  tile: {
    minHeight: SIZE.touch + 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
  },
  name: { maxWidth: '100%' },
});
