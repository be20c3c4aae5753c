import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../services/texts';
import { Icon, type IconName } from '../Icon';
import { Words } from '../Words';
import { useFieldStyles } from './fieldStyles';

interface Props {
  icon?: IconName;
  text: string | undefined;
  wrong?: boolean;
}

/** How a field that opens a picker looks. */
export function SelectorFace({ icon, text, wrong }: Props): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={[styles.box, styles.selector, wrong && styles.wrong]}>
      {icon && <Icon name={icon} size={20} tone="accent" />}
      <Words tone={text ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
        {text || t('common.choose')}
      </Words>
      <Icon name="chevron-down" size={18} tone="muted" />
    </View>
  );
}
