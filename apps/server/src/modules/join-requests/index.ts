export { countJoinRequests, deleteJoinRequestsOf, hasJoinRequest, listJoinRequests } from './queries';
export { recordRemoval } from './removals';
export { joinRequestRoutes } from './routes';
