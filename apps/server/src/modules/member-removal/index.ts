export { memberRemovalRoutes } from './routes';
