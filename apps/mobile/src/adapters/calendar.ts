// The newer `addEventWithForm` needs calendar access on every system; this function needs it only on iOS 16.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
  CalendarDialogResultActions,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../interfaces/calendar';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export function createCalendar(): Calendar {
  return {
    async addEntry({ title, start, end, location, description }) {
      if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
        return 'denied';
      }
      const { action } = await createEventInCalendarAsync({
        title,
        location,
        notes: description,
        startDate: new Date(start),
        endDate: new Date(end),
      });
      return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
    },
  };
}
