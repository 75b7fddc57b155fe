export { declineJoinRequestsOfUnit } from './decisions';
export { completeEligibleJoinRequests } from './joining';
export { countJoinRequests, deleteJoinRequestsOf, hasJoinRequest, listJoinRequests } from './queries';
export { copyRemovals, recordRemoval } from './removals';
export { joinRequestRoutes } from './routes';
