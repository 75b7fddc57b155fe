export { refreshReportItems } from './agenda';
export { findDocumentApproval } from './approval';
export { lockDraftMeeting, lockNextMeeting } from './locking';
export { getMeeting } from './queries';
export { listOwnerMeetings, type UpcomingMeeting } from './voting';
