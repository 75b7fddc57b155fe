export { listUpcomingEvents } from './queries';
export { eventRoutes } from './routes';
export { deleteRsvpsOfUser } from './rsvps';
