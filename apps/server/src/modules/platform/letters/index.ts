export { acknowledgeLetter, markLetterRead } from './acknowledgments';
export { listPaperAddressees, selectMailingAddress } from './addressees';
export { deleteRoutineLetters } from './deletion';
export { buildLetterLink, setMatterStatus } from './delivery';
export { getLetter, openLetterPdf, openLetterPhoto } from './detail';
export { addressLetter, type AddressedLetter, type LetterDraft, type LetterForm } from './drafts';
export { selectLetterAuthorName, type LetterActor } from './history';
export { enqueueLetters, issueLetter, letterWorkers } from './issuing';
export { listKeyFacts, openLetterPreview } from './letter-pdf';
export { getAccessibleLetter, listLetters, listUnreadLetters, type AccessibleLetter } from './lists';
export { createMailing } from './mailings';
export type { ViolationLinkHandlers } from './pages';
export { buildBatchPreview, buildLetterPreview } from './previews';
export {
  extendedDeadline,
  getReceivedLetter,
  isCurrentLetter,
  listLettersOfMatter,
  selectLetters,
  selectNeedsMailing,
  type CommunityDate,
  type LetterQuery,
  type LetterRecord,
} from './queries';
export {
  createLetterResponse,
  listLetterResponses,
  recordReply,
  recordResponse,
  type ResponseAuthor,
} from './responses';
export { cancelPendingMailings, countLettersToMail, listUnmailedLetters, type ToMailCount } from './to-mail';
