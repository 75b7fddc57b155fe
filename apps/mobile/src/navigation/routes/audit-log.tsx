import { ActivityScreen } from '../../features/platform/audit-log/ActivityScreen';
import { ExportScreen } from '../../features/platform/audit-log/ExportScreen';
import { Stack } from '../stack';

export type ActivityRoutes = {
  Activity: undefined;
  Export: undefined;
};

export const activityScreens = (
  <>
    <Stack.Screen name="Activity" component={ActivityScreen} options={{ title: 'Activity' }} />
    <Stack.Screen name="Export" component={ExportScreen} options={{ title: 'Export' }} />
  </>
);
