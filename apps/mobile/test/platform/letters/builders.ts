import { UNIT_ID } from '../../support';

/** A violation notice that was e-mailed to Dana. It has the fields of a summary, a letter and a preview. */
export function buildLetter(fields = {}) {
  return {
    id: 'notice-1',
    number: 12,
    kind: 'violation_notice',
    matterId: 'violation-1',
    matterStatus: 'open',
    unitId: UNIT_ID,
    unitLabel: '4B',
    ownershipId: 'ownership-1',
    title: 'Notice of violation',
    subject: 'Trash bins',
    deadline: { label: 'Fix by', date: '2027-03-31', printedDate: '2027-03-31' },
    issuedOn: '2027-03-08',
    issuedAt: '2027-03-08T15:00:00.000Z',
    deliveredOn: '2027-03-08',
    emailedAt: '2027-03-08T15:00:00.000Z',
    openedOn: '2027-03-08',
    acknowledgedAt: null,
    mailedOn: null,
    mailingMethod: null,
    needsMailing: false,
    paperReason: null,
    isCertified: false,
    isMailingCanceled: false,
    isReplaced: false,
    replacementId: null,
    isUnread: false,
    isTenantCopy: false,
    isRecipient: true,
    authorName: 'Grace Kim',
    mailingAddress: '40 Maple Court',
    recipients: [{ name: 'Dana Reyes', isOnApp: true, hasEmail: true }],
    details: [],
    sections: [{ heading: 'What was observed', text: 'Two bins were at the curb.' }],
    pdfUrl: '/notice-1/pdf',
    photos: [],
    attachments: [],
    responses: [],
    mailings: [],
    tenants: [],
    history: [],
    enclosureNames: [],
    batch: null,
    unprintableCharacters: [],
    previewHash: 'hash-1',
    ...fields,
  };
}

export function buildLetterToMail(number, fields = {}) {
  return buildLetter({
    id: `letter-${number}`,
    number,
    kind: 'announcement',
    title: 'Announcement',
    subject: 'Paving',
    unitLabel: `${number}A`,
    ownershipId: `ownership-${number}`,
    ownerNames: ['Doris Vance'],
    isPrinted: false,
    mailBy: null,
    ...fields,
  });
}

export function buildMailing(fields = {}) {
  return {
    id: 'mailing-1',
    mailedOn: '2027-03-09',
    method: 'first_class',
    trackingNumber: '',
    letterCount: 3,
    unitLabel: null,
    authorName: 'Grace Kim',
    revision: 0,
    ...fields,
  };
}
