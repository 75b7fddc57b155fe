export { joinRequestRoutes } from './routes';
