export { countJoinRequests, deleteJoinRequestsOf, listJoinRequests } from './queries';
export { recordRemoval } from './removals';
export { joinRequestRoutes } from './routes';
