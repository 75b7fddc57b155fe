import { PHOTO_FILE } from '../support/records';
import { allow, BOARD, MEMBERS, OWNER, OWNER_AND_BOARD } from './audiences';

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

export const violationExpectations = {
  listViolations: allow(BOARD, () => ({ search: '' })),
  createViolation: allow(BOARD, buildViolationFields),
  getViolation: allow(BOARD),
  updateViolation: allow(BOARD, buildViolationFields),
  setViolationStatus: allow(BOARD, ({ escalatedViolationId }) => ({
    violationId: escalatedViolationId,
    status: 'escalated',
    note: 'Still there.',
    fineCents: 5000,
  })),
  addViolationFine: allow(BOARD, ({ escalatedViolationId }) => ({
    violationId: escalatedViolationId,
    amountCents: 5000,
  })),
  uploadViolationPhoto: allow(BOARD, () => ({ file: PHOTO_FILE })),
  downloadViolationPhoto: allow(BOARD, ({ violationPhotoId }) => ({ photoId: violationPhotoId })),
  deleteViolationPhoto: allow(BOARD, ({ violationPhotoId }) => ({ photoId: violationPhotoId })),

  listSavedRules: allow(BOARD),
  createSavedRule: allow(BOARD, () => RULE),
  updateSavedRule: allow(BOARD, () => RULE),
  deleteSavedRule: allow(BOARD),

  getNoticePreview: allow(BOARD),
  downloadNoticePreview: allow(BOARD),
  issueNotice: allow(BOARD),
  recordNoticeMailing: allow(BOARD, ({ today }) => ({
    mailedOn: today,
    method: 'certified',
    trackingNumber: '9400',
  })),
  listNotices: allow(MEMBERS),
  getNotice: allow(OWNER_AND_BOARD),
  downloadNotice: allow(OWNER_AND_BOARD),
  downloadNoticePhoto: allow(OWNER_AND_BOARD, ({ noticePhotoId }) => ({ photoId: noticePhotoId })),
  markNoticeRead: allow(OWNER),
  acknowledgeNotice: allow(OWNER),
  createNoticeResponse: allow(OWNER, () => ({ text: 'It has been moved.' })),
};
