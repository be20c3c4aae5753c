import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../context/Palette';
import type { Tone } from '../styles/colors';
import { RADIUS, SPACE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ label, look = 'filled', tone = 'accent', icon, style, onPress, ...rest }: Props): ReactNode {
  const colors = useColors();
  const ink = look === 'filled' ? 'onFill' : tone;
  const dress = {
    filled: { backgroundColor: colors[tone] },
    outlined: { borderWidth: 1, borderColor: colors.border },
    plain: {},
  };
  return (
    <Touch {...rest} label={label} onPress={() => onPress()} style={[styles.button, dress[look], style]}>
      {icon && <Icon name={icon} size={20} tone={ink} />}
      <Words variant="bodyStrong" tone={ink} centred style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
