export { cureDate } from './facts';
export { runFineDueDateJob, updateFineDueDates } from './fine-due-dates';
export { recordFineWaiver } from './fines';
export { closeHearingsOfSeller, reopenHearingsOfSeller } from './hearings/cancellation';
export { violationHistory } from './history';
export { violationLinkHandlers } from './link-handlers';
export {
  isAwaitingCure,
  listActiveViolations,
  listOwnViolations,
  listViolationsAwaitingAction,
  selectIsCureDue,
  type ActiveViolation,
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
