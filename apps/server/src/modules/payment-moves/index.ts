export { paymentMoveRoutes } from './routes';
