export { announcementWorkers } from './delivery';
export { listDashboardAnnouncements } from './queries';
export { announcementRoutes } from './routes';
