import { useEffect, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../context/Palette';
import { useBackKey } from '../../hooks/useBackKey';
import { SPACE } from '../../styles/tokens';
import { useToastRoom } from './Toast';

interface Props {
  label: string;
  position: 'flex-end' | 'center';
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RISE = 32;

/** What sheets and dialogs share: the scrim, the rise, room for the toast, and closing by the back button. */
export function Backdrop({ label, position, onDismiss, style, children }: Props): ReactNode {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACE.s + useToastRoom();
  // The scrim goes on behind the keyboard.
  const { height } = useWindowDimensions();
  useBackKey(onDismiss);
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withTiming(0, { duration: 140 })), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <View style={[styles.room, { justifyContent: position }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={[styles.scrim, { height }]} />
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[styles.surface, { marginTop }, style, rising]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  room: { flex: 1 },
  scrim: { position: 'absolute', top: 0, width: '100%', minHeight: '100%', backgroundColor: colors.scrim },
  surface: { flexShrink: 1, backgroundColor: colors.panel },
}));
