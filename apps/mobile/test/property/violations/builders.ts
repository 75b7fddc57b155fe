import { TODAY, UNIT_ID } from '../../support';

export const PHOTO = { id: 'photo-1', url: '/photo-1', thumbnailUrl: '/photo-1?size=thumbnail' };

export const RULE_FIELDS = {
  category: 'Trash bins',
  bylawRef: 'Bylaws § 7.3',
  ruleText: 'Bins go in by nightfall.',
  correctiveAction: 'Bring them in.',
};

export function buildViolation(fields = {}) {
  return {
    ...RULE_FIELDS,
    id: 'violation-1',
    revision: 0,
    status: 'draft',
    unitId: UNIT_ID,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    isFormerOwner: false,
    description: 'Two bins were at the curb.',
    observedOn: '2027-03-08',
    cureBy: '2027-03-31',
    needsMailing: false,
    photos: [PHOTO],
    fine: null,
    notices: [],
    responses: [],
    history: [],
    earlierViolations: [],
    today: TODAY,
    ...fields,
  };
}

export function buildNotice(fields = {}) {
  return {
    id: 'notice-1',
    revision: 0,
    number: 12,
    violationId: 'violation-1',
    violationStatus: 'noticed',
    unitLabel: '4B',
    category: 'Trash bins',
    observedOn: '2027-03-08',
    issuedOn: '2027-03-08',
    issuedAt: '2027-03-08T15:00:00.000Z',
    cureBy: '2027-03-31',
    pdfUrl: '/notice-1/pdf',
    acknowledgedAt: null,
    needsMailing: false,
    isUnread: false,
    isRecipient: true,
    authorName: 'Grace Kim',
    mailingAddress: '40 Maple Court',
    recipients: [{ name: 'Dana Reyes', isOnApp: true, hasEmail: true }],
    sections: [{ heading: 'What was observed', text: 'Two bins were at the curb.' }],
    photos: [PHOTO],
    responses: [],
    mailings: [],
    ...fields,
  };
}
