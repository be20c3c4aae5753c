import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Touch } from '../components/Touch';
import { Words } from '../components/Words';
import type { TabRoutes } from '../screens/routes';
import { t } from '../services/texts';

const ICONS = {
  operations: 'swap-horizontal',
  accounts: 'wallet',
  utilities: 'speedometer',
  reports: 'pie-chart',
  more: 'menu',
} as const;

interface Props {
  name: keyof TabRoutes;
  active: boolean;
  onPress: () => void;
}

export function TabButton({ name, active, onPress }: Props): ReactNode {
  const tone = active ? 'accent' : 'muted';
  const label = t(`common.tabs.${name}`);
  const sprung = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(active ? 1.15 : 1) }] }));
  return (
    <Touch role="tab" label={label} aria-selected={active} onPress={onPress} testID={`tab-${name}`} style={styles.tab}>
      <Animated.View style={sprung}>
        <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
      </Animated.View>
      <Words tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.label, active && styles.active]}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 11 },
  active: { fontWeight: '600' },
});
