import { applyAttendance, endpoints, type Attendance } from '@hoa/contract';
import { useCacheUpdate, useEndpointMutation } from '../../api/hooks';
import { useFeedback } from '../../components/use-feedback';

/** Returns a function that shows the change at once, and undoes it if the request fails. */
export function useSetAttendance(meetingId: string): (attendance: Attendance) => void {
  const { showError } = useFeedback();
  const updateCachedMeeting = useCacheUpdate(endpoints.getMeeting);
  const sendAttendance = useEndpointMutation(endpoints.setAttendance);

  function setAttendance(attendance: Attendance): void {
    const undoUpdate = updateCachedMeeting({ meetingId }, (meeting) => ({
      ...meeting,
      attendees: applyAttendance(meeting.attendees, attendance),
    }));
    sendAttendance({ meetingId, ...attendance }).catch((error: unknown) => {
      undoUpdate();
      showError(error, () => setAttendance(attendance));
    });
  }

  return setAttendance;
}
