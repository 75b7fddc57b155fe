import { HeldEmailsScreen } from '../../features/platform/notifications/HeldEmailsScreen';
import { NotificationSettingsScreen } from '../../features/platform/notifications/NotificationSettingsScreen';
import { Stack } from '../stack';

export type NotificationRoutes = {
  HeldEmails: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens = (
  <>
    <Stack.Screen name="HeldEmails" component={HeldEmailsScreen} options={{ title: 'E-mail limit' }} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
      options={{ title: 'Notifications' }}
    />
  </>
);
