import { allowCallers, BOARD, MEMBERS, OWNER, OWNER_AND_BOARD } from './audiences';

const WORDING_SCOPE = { kind: 'violation_notice' };

function buildMailingFields({ today }) {
  return { mailedOn: today, method: 'certified', trackingNumber: '9407' };
}

export const letterExpectations = {
  listLetters: allowCallers(MEMBERS),
  getLetter: allowCallers(OWNER_AND_BOARD),
  downloadLetter: allowCallers(OWNER_AND_BOARD),
  downloadLetterPhoto: allowCallers(OWNER_AND_BOARD, ({ noticePhotoId }) => ({ photoId: noticePhotoId })),
  downloadLetterAttachment: allowCallers(OWNER_AND_BOARD, ({ routineLetterId, letterAttachmentId }) => ({
    letterId: routineLetterId,
    attachmentId: letterAttachmentId,
  })),
  markLetterRead: allowCallers(OWNER),
  acknowledgeLetter: allowCallers(OWNER),
  createLetterResponse: allowCallers(OWNER, () => ({ text: 'It has been moved.' })),
  createLetterReply: allowCallers(BOARD, () => ({ text: 'Thank you.' })),
  sendLetterCopy: allowCallers(BOARD, ({ tenantId }) => ({ residentId: tenantId })),

  listLettersToMail: allowCallers(BOARD),
  downloadLettersToMail: allowCallers(BOARD, () => ({ numbers: '1' })),
  markLettersPrinted: allowCallers(BOARD, ({ letterId }) => ({ letterIds: [letterId] })),
  setMailingCanceled: allowCallers(BOARD, ({ letterId }) => ({ letterIds: [letterId], isCanceled: true })),
  addMailingAddress: allowCallers(BOARD, () => ({ mailingAddress: 'PO Box 9' })),
  createMailing: allowCallers(BOARD, (records) => ({
    ...buildMailingFields(records),
    letterIds: [records.letterId],
  })),
  listMailings: allowCallers(BOARD),
  getMailing: allowCallers(BOARD),
  updateMailing: allowCallers(BOARD, buildMailingFields),
  deleteMailing: allowCallers(BOARD),
  deleteMailingLetter: allowCallers(BOARD),

  getLetterWording: allowCallers(BOARD, () => WORDING_SCOPE),
  updateLetterWording: allowCallers(BOARD, () => ({
    ...WORDING_SCOPE,
    passages: [{ key: 'note', text: 'Thank you.' }],
  })),
  getDeliveryPreferences: allowCallers(OWNER_AND_BOARD),
  setDeliveryPreference: allowCallers(OWNER, () => ({ deliveryPreference: 'paper' })),
};
