export { listUpcomingEvents } from './queries';
export { deleteRsvpsOfUser } from './rsvps';
