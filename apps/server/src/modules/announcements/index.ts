export { announcementWorkers } from './delivery';
export { selectSentCount } from './delivery-queries';
export { listDashboardAnnouncements } from './queries';
export { announcementRoutes } from './routes';
