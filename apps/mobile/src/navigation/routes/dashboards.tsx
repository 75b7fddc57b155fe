import { MyHomeScreen } from '../../features/governance/dashboards/MyHomeScreen';
import { Stack } from '../stack';

export type DashboardRoutes = {
  MyHome: undefined;
};

export const dashboardScreens = (
  <Stack.Screen name="MyHome" component={MyHomeScreen} options={{ title: 'My home' }} />
);
