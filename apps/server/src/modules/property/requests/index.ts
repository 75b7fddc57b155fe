export { runRequestClosingJob } from './closing-job';
export { isOpenRequest, listOpenRequests } from './open-requests';
export {
  copyRequestToBuyer,
  lockUnfinishedRequests,
  returnRequestsToSeller,
  type RequestCopy,
  type UnfinishedRequest,
} from './sales';
