import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';
import { useColors } from '../../context/Palette';
import { t } from '../../services/texts';
import { tint } from '../../styles/colors';
import { RADIUS, SPACE } from '../../styles/tokens';

const LOOKS = {
  copy: { icon: 'copy-outline', text: 'operations.copy', fill: 'accent', alignItems: 'flex-start' },
  delete: { icon: 'trash-outline', text: 'common.delete', fill: 'danger', alignItems: 'flex-end' },
} as const;

export type SwipeAction = keyof typeof LOOKS;

interface Props {
  /** Undefined while the card is at rest. */
  action: SwipeAction | undefined;
  /** Whether letting go now would act. */
  armed: boolean;
}

/** What a swipe uncovers behind a card. */
export function SwipeHint({ action, armed }: Props): ReactNode {
  const colors = useColors();
  if (!action) return null;
  const { icon, text, fill, alignItems } = LOOKS[action];
  const tone = armed ? 'onFill' : 'text';
  return (
    <View
      aria-hidden
      style={[styles.ground, { alignItems, backgroundColor: armed ? colors[fill] : tint(colors[fill]) }]}
    >
      <View style={styles.sign}>
        <Icon name={icon} size={22} tone={tone} />
        <Words variant="caption" tone={tone}>
          {t(text)}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xl, borderRadius: RADIUS.card },
  sign: { alignItems: 'center' },
});
