// How a page lies over the screen beneath it. Phones need nothing beyond their own way.
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';

export type Stacking = Pick<NativeStackNavigatorProps, 'screenOptions' | 'screenLayout'>;

export const stacking: Stacking = { screenOptions: { headerShown: false } };
