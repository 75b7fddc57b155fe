import type { RequestFilter, UnitFilter, ViolationFilter } from '@hoa/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MembershipRoutes } from './routes';
import type { AccountRoutes } from './routes/account';
import type { AuthRoutes } from './routes/auth';

export type MoneySection = 'dues' | 'bank' | 'budget' | 'reports';

export type TabRoutes = {
  HomeTab: undefined;
  TodayTab: undefined;
  MyDuesTab: undefined;
  MoneyTab: { section?: MoneySection; filter?: UnitFilter } | undefined;
  RequestsTab: { section?: 'applications'; filter?: RequestFilter } | undefined;
  EventsTab: undefined;
  ViolationsTab: { filter: ViolationFilter } | undefined;
  MoreTab: undefined;
};

export type StackRoutes = AuthRoutes &
  AccountRoutes &
  MembershipRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const Stack = createNativeStackNavigator<StackRoutes>();
export const navigationRef = createNavigationContainerRef<StackRoutes>();
