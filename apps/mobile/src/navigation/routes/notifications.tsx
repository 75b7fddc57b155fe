import { NotificationSettingsScreen } from '../../features/platform/notifications/NotificationSettingsScreen';
import { Stack } from '../stack';

export type NotificationRoutes = {
  NotificationSettings: undefined;
};

export const notificationScreens = (
  <Stack.Screen
    name="NotificationSettings"
    component={NotificationSettingsScreen}
    options={{ title: 'Notifications' }}
  />
);
