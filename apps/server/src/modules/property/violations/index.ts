export { violationHistory } from './history';
export {
  countViolations,
  cureDate,
  listCureDeadlines,
  listViolationsAwaitingAction,
  selectIsCureDue,
} from './lists';
export { filterNotices, listNoticesToMail } from './notices/queries';
export {
  copyViolationToBuyer,
  listUnfinishedViolations,
  lockViolationsOfUnit,
  returnViolationsToSeller,
  type UnfinishedViolation,
  type ViolationCopy,
} from './sales';
