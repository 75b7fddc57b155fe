export { violationHistory } from './history';
export { countViolations, isAwaitingCure, listCureDeadlines, listViolationsAwaitingAction } from './lists';
export { listNoticesToMail, listUnreadNotices } from './notices/lists';
export {
  copyViolationToBuyer,
  listUnfinishedViolations,
  lockViolationsOfUnit,
  returnViolationsToSeller,
  type UnfinishedViolation,
  type ViolationCopy,
} from './sales';
