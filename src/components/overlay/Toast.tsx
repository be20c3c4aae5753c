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

const SHOWN_MS = 8000;

const useToast = create<Toast | null>(() => null);

export function showToast(toast: Toast): void {
  useToast.setState(toast, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

export function ToastHost({ atTop }: { atTop: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const locked = useLocked();
  // Beneath the lock it waits, unseen and unspoken.
  const toast = useToast((latest) => (locked ? null : latest));
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const button = ({ onPress, ...rest }: ToastAction): ReactNode => (
    <Button
      {...rest}
      look="plain"
      onPress={() => {
        hideToast();
        onPress();
      }}
    />
  );
  // Beside the add button and above the tab bar, so that it never stands in the way of the next entry.
  const place = atTop
    ? { top: insets.top + SPACE.s, end: SPACE.l }
    : { bottom: insets.bottom + SIZE.tabBar + 30, end: SIZE.addButton + SPACE.l + SPACE.m };
  return (
    <View role="status" testID="toast" style={[styles.toast, place]}>
      <View style={styles.line}>
        <Words variant="label" style={styles.text}>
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
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  line: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.l, paddingEnd: SPACE.xs },
  text: { flex: 1, paddingVertical: SPACE.s },
}));
