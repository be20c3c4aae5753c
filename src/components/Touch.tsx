import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { noteTap } from '../services/quiet';
import { SIZE } from '../styles/tokens';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  /** What a screen reader says. It holds the visible texts in their order; empty parts of a list are left out. */
  label: string | readonly (string | false | undefined)[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Anything that can be tapped: large enough for a thumb, labelled, and visibly pressed. */
export function Touch({ label, style, role = 'button', onPress, onLongPress, ...rest }: Props): ReactNode {
  const held = useRef(false);
  const holding: PressableProps | null | undefined = onLongPress && {
    onTouchStart: () => (held.current = false),
    onLongPress: (event) => {
      held.current = true;
      onLongPress(event);
    },
    // In a browser, lifting the finger would click on whatever has opened under it.
    onTouchEnd: (event) => held.current && event.preventDefault(),
  };
  return (
    <Pressable
      {...rest}
      {...holding}
      role={role}
      onPress={(event) => {
        noteTap();
        onPress?.(event);
      }}
      aria-label={[label].flat().filter(Boolean).join(', ')}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
