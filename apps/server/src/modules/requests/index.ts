export { runRequestClosingJob } from './closing-job';
export { countOpenRequests, listOpenRequests } from './open-requests';
export { requestRoutes } from './routes';
