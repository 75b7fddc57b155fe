export { unitTransferRoutes } from './routes';
