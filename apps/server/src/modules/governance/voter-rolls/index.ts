export { checkInHolder, clearCheckIns } from './check-ins';
export { updateVoterEmails } from './email-changes';
export { getLinkedVoter, respondToVoterLink, type VoterLink } from './links';
export {
  buildBallotMessage,
  buildProxyMessage,
  formatVotingTime,
  listMeetingDetails,
  notifyAllVoters,
  notifyVoters,
  type VoterMessage,
} from './notifications';
export { findMeetingQuorum, getQuorum } from './quorum';
export { returnVotersToSeller, transferSoldVoters, transferVotersToBuyer } from './replacement';
export {
  findMeetingRollId,
  freezeRoll,
  getRoll,
  getUnpublishedMeeting,
  isMeetingUpcoming,
  lockMeetingRoll,
  lockRoll,
  recordRollEvent,
  setRollWeighting,
  type Roll,
  type RollScope,
} from './rolls';
export { findRosterProblem, getVotingRules, listRosterEntries } from './roster';
export {
  findOwnerRefusal,
  getOwnVoter,
  getVoter,
  isHolderCheckedIn,
  listOwnVoters,
  listRollVoters,
  type StoredVoter,
} from './voters';
export { EQUAL_WEIGHT, getWeightPercent, isThresholdMet, selectWeight } from './weights';
