import { allowCallers, BOARD, MEMBERS } from './audiences';

const MEETING = { date: '2027-05-01T23:00:00Z', location: 'Clubhouse' };
const AGENDA_ITEM = { summary: 'Pool hours', note: 'Open until nine.', isConfidential: false };
const MOTION = {
  text: 'Repave the lot.',
  result: 'passed',
  moverName: 'Noor Aziz',
  yesCount: 3,
  isConfidential: false,
};

function buildDeadlineFields({ boardMembershipId, vendorId, boardDocumentId }) {
  return {
    title: 'Pool permit',
    dueOn: '2027-05-01',
    recurrenceMonths: 12,
    leadDays: 30,
    assigneeMembershipId: boardMembershipId,
    vendorId,
    documentId: boardDocumentId,
  };
}

export const boardExpectations = {
  getBoardDashboard: allowCallers(BOARD),
  dismissSetup: allowCallers(BOARD),

  rebuildDailyReport: allowCallers(BOARD),
  listDailyReports: allowCallers(BOARD),
  getDailyReport: allowCallers(BOARD),

  listAuditEvents: allowCallers(BOARD, () => ({ search: '' })),
  exportCommunity: allowCallers(BOARD),

  getBoard: allowCallers(MEMBERS),
  updateBoardMember: allowCallers(BOARD, (records) => ({
    membershipId: records.boardMembershipId,
    office: 'Treasurer',
    termEndsOn: '2028-03-31',
  })),

  listDeadlines: allowCallers(BOARD),
  createDeadline: allowCallers(BOARD, buildDeadlineFields),
  getDeadline: allowCallers(BOARD),
  updateDeadline: allowCallers(BOARD, buildDeadlineFields),
  deleteDeadline: allowCallers(BOARD),
  completeDeadline: allowCallers(BOARD),
  reopenDeadline: allowCallers(BOARD),
  listUsualDeadlines: allowCallers(BOARD),
  createUsualDeadlines: allowCallers(BOARD, () => ({ kinds: ['budget'] })),

  listMeetings: allowCallers(BOARD),
  createMeeting: allowCallers(BOARD, () => ({ ...MEETING, date: '2027-05-01' })),
  getMeeting: allowCallers(BOARD),
  updateMeeting: allowCallers(BOARD, () => MEETING),
  deleteMeeting: allowCallers(BOARD),
  refreshAgenda: allowCallers(BOARD),
  createAgendaItem: allowCallers(BOARD, () => AGENDA_ITEM),
  updateAgendaItem: allowCallers(BOARD, () => AGENDA_ITEM),
  deleteAgendaItem: allowCallers(BOARD),
  createMotion: allowCallers(BOARD, (records) => ({
    ...MOTION,
    minutesMeetingId: records.publishedMeetingId,
  })),
  updateMotion: allowCallers(BOARD, () => MOTION),
  deleteMotion: allowCallers(BOARD),
  setAttendance: allowCallers(BOARD, () => ({ name: 'Noor Aziz', isPresent: true })),
  saveMinutes: allowCallers(BOARD, () => ({
    text: 'Called to order.',
    baseRevision: 0,
    draftId: '6f1c2a34-5b6d-4e7f-8a9b-0c1d2e3f4a5b',
    editNumber: 1,
  })),
  getMinutesPreview: allowCallers(BOARD),
  downloadMinutesPreview: allowCallers(BOARD),
  publishMeeting: allowCallers(BOARD),
  withdrawMinutes: allowCallers(BOARD, (records) => ({
    meetingId: records.publishedMeetingId,
    documentId: records.minutesDocumentId,
    reason: 'Names a neighbor',
  })),
};
