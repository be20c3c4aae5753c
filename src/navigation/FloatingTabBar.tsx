import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { liftToast } from '../components/overlay/Toast';
import { themed } from '../context/Palette';
import type { TabRoutes } from '../screens/routes';
import { nudge } from '../services/haptics';
import { RADIUS, SIZE, SPACE } from '../styles/tokens';
import { AddButton } from './AddButton';
import { TabButton } from './TabButton';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  useFocusEffect(liftToast);
  return (
    <View style={[styles.dock, { bottom: insets.bottom + SPACE.m }]}>
      <AddButton />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, at) => (
          <TabButton
            key={key}
            name={name as keyof TabRoutes}
            active={at === state.index}
            onPress={() => {
              nudge();
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: { position: 'absolute', start: SPACE.l, end: SPACE.l, gap: SPACE.m, pointerEvents: 'box-none' },
  bar: {
    height: SIZE.tabBar,
    flexDirection: 'row',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.raised,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
