import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../styles/tokens';
import { FormScroll } from '../form/FormScroll';
import { Words } from '../Words';
import { Backdrop } from './Backdrop';

interface Props {
  title: string;
  onDismiss: () => void;
  footer: ReactNode;
  children?: ReactNode;
}

export function Dialog({ title, onDismiss, footer, children }: Props): ReactNode {
  return (
    <Backdrop label={title} position="center" onDismiss={onDismiss} style={styles.dialog}>
      <FormScroll contentContainerStyle={styles.body}>
        <Words variant="heading" role="heading">
          {title}
        </Words>
        {typeof children === 'string' ? <Words tone="muted">{children}</Words> : children}
      </FormScroll>
      {footer}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: SPACE.xxl,
    marginBottom: 48,
    padding: SPACE.xl,
    gap: SPACE.xl,
    borderRadius: RADIUS.sheet,
  },
  body: { gap: SPACE.m },
});
