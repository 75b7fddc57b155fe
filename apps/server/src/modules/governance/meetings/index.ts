export { refreshReportItems } from './agenda';
export { lockNextMeeting } from './locking';
