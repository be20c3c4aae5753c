import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';
import { FormScroll } from '../form/FormScroll';
import { IconButton } from '../IconButton';
import { Words } from '../Words';
import { Backdrop } from './Backdrop';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stands in place of the title, which then only labels the sheet. */
  header?: ReactNode;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  /** For a body that brings its own list: the sheet takes the full height and does not scroll. */
  fills?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, header, actions, footer, fills, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (useKeyboardOpen() ? 0 : bottom) + SPACE.m;
  return (
    <Backdrop
      label={title}
      position="flex-end"
      onDismiss={onClose}
      style={[styles.sheet, { paddingBottom }, fills && styles.grow]}
    >
      <View style={styles.header}>
        <View style={styles.grow}>
          {header ?? (
            <Words variant="title" role="heading">
              {title}
            </Words>
          )}
        </View>
        {actions}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} testID="close" />
      </View>
      {fills ? (
        <View style={[styles.body, styles.grow]}>{children}</View>
      ) : (
        <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
      )}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grow: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.s,
    paddingStart: SPACE.l,
    paddingEnd: SPACE.s,
  },
  body: { gap: SPACE.l, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  footer: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
});
