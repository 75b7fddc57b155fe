export { violationHistory } from './history';
export {
  countViolations,
  isAwaitingCure,
  listCureDeadlines,
  listViolationsAwaitingAction,
} from './violation-lists';
export { listNoticesToMail, listUnreadNotices } from './notice-lists';

export { violationRoutes } from './routes';
export {
  copyViolationToBuyer,
  listUnfinishedViolations,
  lockViolationsOfUnit,
  returnViolationsToSeller,
  type UnfinishedViolation,
  type ViolationCopy,
} from './sales';
