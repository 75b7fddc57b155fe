export { runRequestClosingJob } from './closing-job';
export { isOpenRequest, listOpenRequests, listOwnOpenRequests } from './open-requests';
export {
  copyRequestToBuyer,
  lockUnfinishedRequests,
  returnRequestsToSeller,
  type RequestCopy,
  type UnfinishedRequest,
} from './sales';
