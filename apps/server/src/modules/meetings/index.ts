export { meetingRoutes } from './routes';
