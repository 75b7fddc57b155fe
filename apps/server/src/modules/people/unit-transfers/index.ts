export { unitTransferWorkers } from './final-statements';
