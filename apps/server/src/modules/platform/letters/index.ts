export { acknowledgeLetter, markLetterRead } from './acknowledgments';
export { addressLetter, selectMailingAddress, type AddressedLetter, type LetterDraft } from './drafts';
export { enqueueLetters, issueLetter, letterWorkers } from './issuing';
export { listUnprintableLetterCharacters, openLetterPreview, renderLetterPdf } from './letter-pdf';
export {
  cancelPendingMailings,
  listLetterMailings,
  recordLetterMailing,
  restorePendingMailings,
} from './mailings';
export { getLetterContent } from './queries';
export { createLetterResponse, listLetterResponses } from './responses';
