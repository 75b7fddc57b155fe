import { applyAttendance, endpoints, type Attendance } from '@hoa/contract';
import { useState } from 'react';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';

interface AttendanceState {
  /** The saved attendees, with the changes that are still in flight. */
  attendees: string[];
  setAttendance: (change: Attendance) => void;
}

export function useAttendance(meetingId: string, savedAttendees: string[]): AttendanceState {
  const { showError } = useFeedback();
  const updateCachedMeeting = useCacheUpdate(endpoints.getMeeting);
  const sendAttendance = useEndpointMutation(endpoints.setAttendance);
  const [pendingChanges, setPendingChanges] = useState<Attendance[]>([]);

  async function saveChange(change: Attendance): Promise<void> {
    setPendingChanges((changes) => [...changes, change]);
    try {
      await sendAttendance({ meetingId, ...change });
      updateCachedMeeting({ meetingId }, (meeting) => ({
        ...meeting,
        attendees: applyAttendance(meeting.attendees, change),
      }));
    } catch (error) {
      showError(error, () => void saveChange(change));
    }
    setPendingChanges((changes) => changes.filter((pendingChange) => pendingChange !== change));
  }

  return {
    attendees: pendingChanges.reduce(applyAttendance, savedAttendees),
    setAttendance: (change) => void saveChange(change),
  };
}
