import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../context/Palette';
import type { FieldBinding } from '../../hooks/useForm';
import type { icons } from '../../locales/en/icons';
import { t } from '../../services/texts';
import { RADIUS } from '../../styles/tokens';
import { Icon } from '../Icon';
import { ChoiceGrid } from './ChoiceGrid';

/** An icon that has a spoken name. */
export type NamedIcon = keyof typeof icons;

export function IconField({
  choices,
  value,
  onChange,
}: FieldBinding<string> & { choices: readonly NamedIcon[] }): ReactNode {
  const styles = useStyles();
  return (
    <ChoiceGrid
      label={t('common.icon')}
      options={choices.map((icon) => ({ value: icon, label: t(`icons.${icon}`) }))}
      value={value as NamedIcon}
      onChange={onChange}
      draw={(icon, chosen) => (
        <View style={[styles.tile, chosen && styles.chosen]}>
          <Icon name={icon} size={22} tone={chosen ? 'onFill' : 'muted'} />
        </View>
      )}
    />
  );
}

const useStyles = themed((colors) => ({
  tile: { width: 40, height: 40, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: colors.accent },
}));
