import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '../../hooks/useForm';
import { t } from '../../services/texts';
import { inkOn, SWATCHES } from '../../styles/colors';
import { RADIUS } from '../../styles/tokens';
import { Icon } from '../Icon';
import { ChoiceGrid } from './ChoiceGrid';

const NAMES = Object.keys(SWATCHES) as (keyof typeof SWATCHES)[];

export function SwatchField({ value, onChange }: FieldBinding<string>): ReactNode {
  return (
    <ChoiceGrid
      label={t('common.colour')}
      options={NAMES.map((name) => ({ value: SWATCHES[name], label: t(`common.swatches.${name}`) }))}
      value={value.toUpperCase()}
      onChange={onChange}
      draw={(color, chosen) => (
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {chosen && <Icon name="checkmark" size={22} color={inkOn(color)} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 36, height: 36, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
