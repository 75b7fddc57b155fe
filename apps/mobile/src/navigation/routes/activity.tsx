import { ActivityScreen } from '../../features/activity/ActivityScreen';
import { Stack } from '../stack';

export type ActivityRoutes = {
  Activity: undefined;
};

export const activityScreens = (
  <>
    <Stack.Screen name="Activity" component={ActivityScreen} options={{ title: 'Activity' }} />
  </>
);
