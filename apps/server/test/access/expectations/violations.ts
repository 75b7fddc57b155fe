import { PHOTO_FILE } from '../support/records';
import { allowCallers, BOARD, MEMBERS, OWNER, OWNER_AND_BOARD } from './audiences';

const RULE = {
  category: 'Parking',
  bylawRef: 'Bylaws § 4.1',
  ruleText: 'No trailers.',
  correctiveAction: 'Move the trailer.',
};

function buildViolationFields({ unitId, today }) {
  return {
    ...RULE,
    unitId,
    description: 'A trailer in the driveway.',
    observedOn: today,
    cureBy: '2027-06-01',
    shouldSaveRule: true,
  };
}

function buildSchedule({ escalatedViolationId }) {
  return {
    violationId: escalatedViolationId,
    date: '2027-12-01',
    time: '18:30',
    location: 'Clubhouse',
    evidence: 'Two photos.',
  };
}

function buildDecision() {
  return {
    outcome: 'more_time',
    heardBy: ['Ivy Lund'],
    reason: 'Storm damage.',
    cureBy: '2027-12-01',
    fineCents: 5000,
  };
}

export const violationExpectations = {
  listViolations: allowCallers(BOARD, () => ({ search: '' })),
  createViolation: allowCallers(BOARD, buildViolationFields),
  getViolation: allowCallers(BOARD),
  updateViolation: allowCallers(BOARD, buildViolationFields),
  setViolationStatus: allowCallers(BOARD, ({ escalatedViolationId }) => ({
    violationId: escalatedViolationId,
    status: 'escalated',
    note: 'Still there.',
    fineCents: 5000,
  })),
  addViolationFine: allowCallers(BOARD, ({ escalatedViolationId }) => ({
    violationId: escalatedViolationId,
    amountCents: 5000,
  })),
  previewFine: allowCallers(BOARD, ({ escalatedViolationId }) => ({
    violationId: escalatedViolationId,
    amountCents: 5000,
  })),
  uploadViolationPhoto: allowCallers(BOARD, () => ({ file: PHOTO_FILE })),
  downloadViolationPhoto: allowCallers(BOARD, ({ violationPhotoId }) => ({ photoId: violationPhotoId })),
  deleteViolationPhoto: allowCallers(BOARD, ({ violationPhotoId }) => ({ photoId: violationPhotoId })),

  requestHearing: allowCallers(OWNER_AND_BOARD, ({ today }) => ({ text: 'By phone.', requestedOn: today })),
  previewHearingNotice: allowCallers(BOARD, buildSchedule),
  scheduleHearing: allowCallers(BOARD, buildSchedule),
  cancelHearing: allowCallers(BOARD, () => ({ reason: 'The owner withdrew.' })),
  listPanelCandidates: allowCallers(BOARD),
  previewDecision: allowCallers(BOARD, buildDecision),
  decideHearing: allowCallers(BOARD, buildDecision),

  getViolationProgress: allowCallers(OWNER_AND_BOARD),
  reportFix: allowCallers(OWNER, () => ({ text: 'Moved it.' })),
  downloadFixPhoto: allowCallers(OWNER_AND_BOARD, ({ fixPhotoId }) => ({ photoId: fixPhotoId })),
  rejectFixReport: allowCallers(BOARD, () => ({ reason: 'It is still there.' })),

  listSavedRules: allowCallers(BOARD),
  createSavedRule: allowCallers(BOARD, () => RULE),
  getSavedRule: allowCallers(BOARD),
  updateSavedRule: allowCallers(BOARD, () => RULE),
  deleteSavedRule: allowCallers(BOARD),

  getNoticePreview: allowCallers(BOARD),
  downloadNoticePreview: allowCallers(BOARD),
  issueNotice: allowCallers(BOARD),
  recordNoticeMailing: allowCallers(BOARD, ({ today }) => ({
    mailedOn: today,
    method: 'certified',
    trackingNumber: '9400',
  })),
  listNotices: allowCallers(MEMBERS),
  getNotice: allowCallers(OWNER_AND_BOARD),
  downloadNotice: allowCallers(OWNER_AND_BOARD),
  downloadNoticePhoto: allowCallers(OWNER_AND_BOARD, ({ noticePhotoId }) => ({ photoId: noticePhotoId })),
  markNoticeRead: allowCallers(OWNER),
  acknowledgeNotice: allowCallers(OWNER),
  createNoticeResponse: allowCallers(OWNER, () => ({ text: 'It has been moved.' })),
};
