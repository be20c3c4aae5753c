import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.box}>
      <View style={styles.icon}>
        <Icon name={icon} size={64} tone="muted" />
      </View>
      <Words variant="heading" tone="muted" centred>
        {title}
      </Words>
      {hint !== undefined && (
        <Words variant="label" tone="muted" centred>
          {hint}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACE.m, paddingVertical: 48, paddingHorizontal: SPACE.xxl },
  icon: { alignItems: 'center' },
});
