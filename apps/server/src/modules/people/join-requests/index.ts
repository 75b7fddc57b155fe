export { declineJoinRequestsOfUnit } from './decisions';
export { inviteResidents } from './invitations';
export { completeEligibleJoinRequests } from './joining';
export {
  countJoinRequests,
  deleteFulfilledJoinRequests,
  deleteJoinRequests,
  hasJoinRequest,
  listJoinRequests,
} from './queries';
export { copyRemovals, recordRemoval, selectWasRemoved } from './removals';
