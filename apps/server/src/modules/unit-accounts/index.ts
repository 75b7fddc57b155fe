export { unitAccountRoutes } from './routes';
