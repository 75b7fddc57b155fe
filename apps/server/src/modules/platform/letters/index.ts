export { acknowledgeLetter, markLetterRead } from './acknowledgments';
export { letterWorkers } from './delivery';
export { addressLetter, selectMailingAddress, type AddressedLetter, type LetterDraft } from './drafts';
export { issueLetter } from './issuing';
export { listUnprintableLetterCharacters, openLetterPreview, renderLetterPdf } from './letter-pdf';
export {
  cancelPendingMailings,
  listLetterMailings,
  recordLetterMailing,
  restorePendingMailings,
} from './mailings';
export { getLetterContent } from './queries';
export { createLetterResponse, listLetterResponses } from './responses';
