export { requestRoutes } from './routes';
export { runRequestClosingJob } from './closing-job';
