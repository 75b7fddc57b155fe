import { allow, BOARD } from './audiences';

const MEETING = { date: '2027-05-01T23:00:00Z', location: 'Clubhouse' };
const AGENDA_ITEM = { summary: 'Pool hours', note: 'Open until nine.', isConfidential: false };
const MOTION = { text: 'Repave the lot.', result: 'passed', isConfidential: false };

export const boardExpectations = {
  getBoardDashboard: allow(BOARD),
  dismissSetup: allow(BOARD),

  rebuildDailyReport: allow(BOARD),
  listDailyReports: allow(BOARD),
  getDailyReport: allow(BOARD),

  listAuditEvents: allow(BOARD, () => ({ search: '' })),
  exportCommunity: allow(BOARD),

  listMeetings: allow(BOARD),
  createMeeting: allow(BOARD, () => ({ ...MEETING, date: '2027-05-01' })),
  getMeeting: allow(BOARD),
  updateMeeting: allow(BOARD, () => MEETING),
  deleteMeeting: allow(BOARD),
  refreshAgenda: allow(BOARD),
  createAgendaItem: allow(BOARD, () => AGENDA_ITEM),
  updateAgendaItem: allow(BOARD, () => AGENDA_ITEM),
  deleteAgendaItem: allow(BOARD),
  createMotion: allow(BOARD, () => MOTION),
  updateMotion: allow(BOARD, () => MOTION),
  deleteMotion: allow(BOARD),
  setAttendance: allow(BOARD, () => ({ name: 'Noor Aziz', isPresent: true })),
  saveMinutes: allow(BOARD, () => ({
    text: 'Called to order.',
    baseRevision: 0,
    draftId: '6f1c2a34-5b6d-4e7f-8a9b-0c1d2e3f4a5b',
    editNumber: 1,
  })),
  getMinutesPreview: allow(BOARD),
  downloadMinutesPreview: allow(BOARD),
  publishMeeting: allow(BOARD),
};
