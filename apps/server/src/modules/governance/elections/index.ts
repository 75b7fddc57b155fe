export { decodeBallot, hasSmallBallotGroup } from './ballot-boxes';
export { postponeMeetingElections, setDraftWeighting } from './changes';
export { runElectionJob } from './closing';
export { requiresPaper, startVoting } from './opening';
export { buildBallotForm, buildResultBlocks, renderDocument } from './pdfs';
export {
  listElectionsAwaitingResult,
  listMeetingElections,
  listPendingBallots,
  selectIsAwaitingResult,
} from './queries';
export { selectStoredElections, type StoredElection } from './record';
export { listMeetingResults } from './results';
