import { RemindersScreen } from '../../features/money/reminders/RemindersScreen';
import { Stack } from '../stack';

export type ReminderRoutes = {
  Reminders: undefined;
};

export const reminderScreens = (
  <Stack.Screen name="Reminders" component={RemindersScreen} options={{ title: 'Reminders' }} />
);
