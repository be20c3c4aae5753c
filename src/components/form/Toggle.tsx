import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../context/Palette';
import type { FieldBinding } from '../../hooks/useForm';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Touch } from '../Touch';
import { Words } from '../Words';
import type { FieldProps } from './Field';

/** An on-off setting. The whole line is the switch, since the platform's own is smaller than a thumb. */
export function Toggle({ label, hint, value, onChange, testID }: FieldProps & FieldBinding<boolean>): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={styles.line}
    >
      <View style={styles.texts}>
        <Words>{label}</Words>
        {!!hint && (
          <Words variant="label" tone="muted">
            {hint}
          </Words>
        )}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colors.onFill },
}));
