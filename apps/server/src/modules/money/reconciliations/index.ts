export { isUnmatchedLine, listBookItems, toBookItem } from './book-items';
export { markLinesMatched, unmarkMatchedLines } from './cleared-lines';
export { listCoveringReconciliations } from './details';
export {
  listReconciliationStatuses,
  selectReconciledThrough,
  type BankAccountScope,
  type ImportStatus,
} from './queries';
