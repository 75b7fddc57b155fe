import { MeetingsScreen } from '../../features/meetings/MeetingsScreen';
import { Stack } from '../stack';

export type MeetingRoutes = {
  Meetings: undefined;
};

export const meetingScreens = (
  <>
    <Stack.Screen name="Meetings" component={MeetingsScreen} options={{ title: 'Meetings' }} />
  </>
);
