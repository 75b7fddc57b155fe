export { runRequestClosingJob } from './closing-job';
export { countOpenRequests, isOpenRequest, listOpenRequests } from './open-requests';
export { requestRoutes } from './routes';
export {
  copyRequestToBuyer,
  lockUnfinishedRequests,
  returnRequestsToSeller,
  type RequestCopy,
  type UnfinishedRequest,
} from './sales';
