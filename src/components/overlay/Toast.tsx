// A short message about what has just been saved, with a way to undo it.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { themed } from '../../context/Palette';
import { useLocked } from '../../services/lock/session';
import { t } from '../../services/texts';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens';
import { Button } from '../Button';
import { Words } from '../Words';

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
  readonly testID?: string;
}

interface Toast {
  readonly text: string;
  readonly onUndo?: () => void;
  /** A next step that the user may take or ignore. */
  readonly offer?: ToastAction;
}

const TO_READ_MS = 4000;
const TO_ACT_MS = 8000;

const useToast = create<Toast | null>(() => null);

const useLifted = create<boolean>(() => false);

/** The height that sheets leave free for the toast. It stays until they close, so nothing moves under a finger. */
export const useToastRoom = create<number>(() => 0);

const hasAction = ({ onUndo, offer }: Toast): boolean => Boolean(onUndo ?? offer);

/** Keeps the toast above the tab bar and beside the add button, until the returned function is called. */
export function liftToast(): () => void {
  useLifted.setState(true);
  return () => useLifted.setState(false);
}

export function showToast(toast: Toast): void {
  useToast.setState(toast, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

export function ToastHost({ atTop }: { atTop: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lifted = useLifted();
  const locked = useLocked();
  // Beneath the lock it waits, unseen and unspoken.
  const toast = useToast((latest) => (locked ? null : latest));
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, hasAction(toast) ? TO_ACT_MS : TO_READ_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => (atTop ? () => useToastRoom.setState(0) : undefined), [atTop]);
  if (!toast) return null;

  const button = ({ onPress, ...rest }: ToastAction): ReactNode => (
    <Button
      {...rest}
      look="plain"
      tone="onFill"
      onPress={() => {
        hideToast();
        onPress();
      }}
    />
  );
  const atFoot = lifted
    ? { bottom: insets.bottom + SIZE.tabBar + 30, end: SIZE.addButton + SPACE.l + SPACE.m }
    : { bottom: insets.bottom + SPACE.l };
  return (
    <View
      role="status"
      testID="toast"
      onLayout={({ nativeEvent }) => useToastRoom.setState(atTop ? nativeEvent.layout.height + SPACE.xs : 0)}
      style={[styles.toast, atTop ? { top: insets.top + SPACE.xs } : atFoot, !hasAction(toast) && styles.untouchable]}
    >
      <View style={styles.line}>
        <Words variant="label" tone="onFill" style={styles.text}>
          {toast.text}
        </Words>
        {toast.onUndo && button({ label: t('common.undo'), onPress: toast.onUndo, testID: 'undo' })}
      </View>
      {toast.offer && button(toast.offer)}
    </View>
  );
}

const useStyles = themed((colors) => ({
  toast: {
    position: 'absolute',
    start: SPACE.l,
    end: SPACE.l,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.toast,
    boxShadow: colors.shadow,
  },
  untouchable: { pointerEvents: 'none' },
  line: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.l, paddingEnd: SPACE.xs },
  text: { flex: 1, paddingVertical: SPACE.s },
}));
