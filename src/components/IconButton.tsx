import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../styles/colors';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, tone, onPress, ...rest }: Props): ReactNode {
  return (
    <Touch {...rest} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
