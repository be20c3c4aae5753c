// Navigation for sheets, which are drawn outside the navigator and so cannot use its hooks.
import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

export const navigator = createNavigationContainerRef<Routes>();
