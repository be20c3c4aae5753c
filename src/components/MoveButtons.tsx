import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../services/texts';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  position: number;
  count: number;
  onMove: (step: 1 | -1) => void;
}

/** Reorders one of `count` rows. */
export function MoveButtons({ name, position, count, onMove }: Props): ReactNode {
  return (
    <View style={styles.pair}>
      <IconButton
        icon="arrow-up"
        label={t('common.moveUp', { name })}
        disabled={position === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('common.moveDown', { name })}
        disabled={position === count - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
