export { unitRemovalRoutes } from './routes';
