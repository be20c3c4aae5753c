// The screens that can be navigated to. Forms are sheets, not routes.
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = Record<'operations' | 'accounts' | 'utilities' | 'reports' | 'more', undefined>;

export type Routes = {
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  statement: { accountId: string };
  premises: { premisesId: string };
  readings: { premisesId: string };
  bill: { billId: string };
  tariffs: undefined;
  recentlyDeleted: undefined;
  categories: undefined;
  currencies: undefined;
  templates: undefined;
  backup: undefined;
  settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}
