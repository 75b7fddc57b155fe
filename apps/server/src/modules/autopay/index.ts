export { autopayRoutes } from './routes';
export { runAutopayJob } from './autopay-job';
