export { selectSentCount } from './delivery-queries';
export { announcementWorkers } from './delivery';
export { listDashboardAnnouncements } from './queries';
