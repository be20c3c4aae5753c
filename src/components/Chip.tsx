import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../context/Palette';
import { RADIUS, SPACE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  /** `radio` for one of several, `checkbox` for several of several. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  testID?: string;
}

export function Chip({ label, chosen = false, role = 'button', icon, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const tone = chosen ? 'onFill' : 'text';
  return (
    <Touch
      {...rest}
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={styles.target}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Words variant={chosen ? 'labelStrong' : 'label'} tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Words>
      </View>
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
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
