export { unitTransferWorkers } from './final-statements';
export { unitTransferRoutes } from './routes';
