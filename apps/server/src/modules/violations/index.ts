export { violationHistory } from './history';
export {
  countViolations,
  isAwaitingCure,
  listCureDeadlines,
  listViolationsAwaitingAction,
} from './violation-lists';
export { listNoticesToMail, listUnreadNotices } from './notice-lists';
export { violationWorkers } from './notice-rejections';
export { violationRoutes } from './routes';
