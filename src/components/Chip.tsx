import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipFace, type ChipFaceProps } from './ChipFace';
import { Touch } from './Touch';

interface Props extends ChipFaceProps {
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for several of several. */
  role?: 'button' | 'radio' | 'checkbox';
  testID?: string;
}

export function Chip({ label, chosen = false, role = 'button', icon, onPress, testID }: Props): ReactNode {
  return (
    <Touch
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress()}
      testID={testID}
      style={styles.target}
    >
      <ChipFace label={label} chosen={chosen} icon={icon} />
    </Touch>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center', maxWidth: '100%' } });
