import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/Palette';
import { tint } from '../styles/colors';
import { SPACE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  label: string;
  detail?: string;
  /** An amount or other number at the end. */
  figure?: string;
  icon?: IconName;
  /** In place of the icon's square. */
  leading?: ReactNode;
  /** In place of the chevron. It holds no control or text where the row itself can be pressed. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A line of a `Group` or a menu. */
export function Row({ label, detail, figure, icon, leading, trailing, danger, onPress, testID }: Props): ReactNode {
  const color = useColors()[danger ? 'danger' : 'accent'];
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.square, { backgroundColor: tint(color) }]}>
          <Icon name={icon} size={22} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <Words tone={danger ? 'danger' : 'text'}>{label}</Words>
        {!!detail && (
          <Words variant="label" tone="muted">
            {detail}
          </Words>
        )}
      </View>
      {!!figure && (
        <Words variant="figure" style={styles.figure}>
          {figure}
        </Words>
      )}
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={20} tone="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touch label={[label, detail, figure]} onPress={() => onPress()} testID={testID} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  square: { width: 40, height: 40, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  figure: { maxWidth: '60%', textAlign: 'right' },
  texts: { flex: 1, gap: 2 },
});
