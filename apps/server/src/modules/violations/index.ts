export { countViolations, listCureDeadlines, listViolationsAwaitingAction } from './violation-lists';
export { listNoticesToMail, listUnreadNotices } from './notice-lists';
export { violationRoutes } from './routes';
