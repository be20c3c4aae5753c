import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useColors } from '../../context/Palette';
import type { Tone } from '../../styles/colors';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Touch } from '../Touch';
import { Words } from '../Words';
import type { OptionPickerProps } from './OptionPicker';

/** A few options side by side. Each one's test id is `<testID>-<value>`. */
export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
  testID,
  tone = 'accent',
}: OptionPickerProps<T> & { tone?: Tone }): ReactNode {
  const styles = useStyles();
  const fill = { backgroundColor: useColors()[tone] };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touch
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
          testID={testID && `${testID}-${option.value}`}
          style={[styles.segment, option.value === value && fill]}
        >
          <Words variant="labelStrong" tone={option.value === value ? 'onFill' : 'text'} centred>
            {option.label}
          </Words>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.field },
}));
