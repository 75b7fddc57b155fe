export { cancelMeetingEvent, saveMeetingEvent } from './meeting-events';
export { listUpcomingEvents } from './queries';
export { deleteRsvpsOfUser } from './rsvps';
