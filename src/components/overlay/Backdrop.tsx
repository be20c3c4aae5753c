import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../context/Palette';
import { useBackKey } from '../../hooks/useBackKey';
import { SPACE } from '../../styles/tokens';

interface Props {
  label: string;
  position: 'flex-end' | 'center';
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RISE = 32;

/** What sheets and dialogs share: the scrim, the rise, room for the keyboard, and closing by the back button. */
export function Backdrop({ label, position, onDismiss, style, children }: Props): ReactNode {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACE.s;
  useBackKey(onDismiss);
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withTiming(0, { duration: 140 })), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: position }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.surface, { marginTop }, style, rising]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  surface: { flexShrink: 1, backgroundColor: colors.panel },
}));
