import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../context/Palette';
import { RADIUS, SPACE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface ChipFaceProps {
  label: string;
  chosen?: boolean;
  icon?: IconName;
}

/** How a chip looks, for a control that brings its own way of being pressed. */
export function ChipFace({ label, chosen, icon }: ChipFaceProps): ReactNode {
  const styles = useStyles();
  const tone = chosen ? 'onFill' : 'text';
  return (
    <View style={[styles.pill, chosen && styles.chosen]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Words variant={chosen ? 'labelStrong' : 'label'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Words>
    </View>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
