export { emailChangeRoutes } from './routes';
