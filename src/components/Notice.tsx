import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/Palette';
import { tint } from '../styles/colors';
import { RADIUS, SPACE } from '../styles/tokens';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

const ICONS = { accent: 'information-circle', warning: 'warning', danger: 'alert-circle' } as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** A message that stays on the screen. In the danger tone it is an error, and is announced. */
export function Notice({
  text,
  tone = 'accent',
  action,
  testID = tone === 'danger' ? 'error' : undefined,
}: Props): ReactNode {
  const style = [styles.notice, { backgroundColor: tint(useColors()[tone]) }];
  const content = (
    <>
      <Icon name={ICONS[tone]} size={20} tone={tone} />
      <Words variant="label" style={styles.text}>
        {text}{' '}
        {action && (
          <Words variant="labelStrong" style={styles.action}>
            {action.label}
          </Words>
        )}
      </Words>
    </>
  );
  return action ? (
    <Touch label={`${text} ${action.label}`} onPress={() => action.onPress()} testID={testID} style={style}>
      {content}
    </Touch>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" testID={testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
