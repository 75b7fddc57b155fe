import { EventEditorScreen } from '../../features/governance/events/EventEditorScreen';
import { EventRsvpsScreen } from '../../features/governance/events/EventRsvpsScreen';
import { EventScreen } from '../../features/governance/events/EventScreen';
import { EventsScreen } from '../../features/governance/events/EventsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type EventRoutes = {
  Events: undefined;
  Event: { eventId: string };
  EventRsvps: { eventId: string };
  EventEditor: { eventId: string } | undefined;
};

export const eventScreens = (
  <>
    <Stack.Screen name="Events" component={EventsScreen} options={{ title: 'Events' }} />
    <Stack.Screen name="Event" component={EventScreen} options={{ title: 'Event' }} />
    <Stack.Screen name="EventRsvps" component={EventRsvpsScreen} options={{ title: "Who's going" }} />
    <Stack.Screen
      name="EventEditor"
      component={EventEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit event' : 'New event')}
    />
  </>
);
