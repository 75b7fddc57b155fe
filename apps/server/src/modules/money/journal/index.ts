// The association's append-only, double-entry journal. A debit is a positive amount and a credit a negative one,
// so on a bank account money in is positive, and income has a negative total.
//
// To post:
// 1. Call `lockJournal`. It excludes every other posting of the community, so also take it to match, reconcile or
//    close a month. Take any community or ownership lock before it.
// 2. Call `postRecords` with the date and lines that a record has now, after each insert, edit or void (no lines).
//    It posts only the difference, so a repeat posts nothing and an unchanged line keeps its id. It adds the lines
//    for money that crosses funds, and moves a date in a closed month to the first open day.
// A new kind of record needs a `JournalRecordType` and a description in `lines.ts`. To create one of the existing
// kinds in your transaction, call `insertBankRecord`.
//
// To read:
// - `listAccountTotals` and `listReceivableBalances` give balances and totals for any dates, from stored totals.
// - `selectJournalLines` gives the lines behind a figure, each with the type, id and description of its record.
//
// A line on a bank account is what gets matched and reconciled, whatever its record. Whoever does that gives the line
// a row in `cleared_lines`, and `postRecords` then refuses to reverse it. A row in `closed_months` closes every day
// through that month's end. This module only reads those two tables.
//
// What happened before `startDate` posts on the day before it, against the fund balance instead of a bank account or
// category. Every earlier online payment opens the processor balance that way, so the processor's earlier fees and
// payouts lower it that way. `updateAccountingSetup` can move `startDate` until a line is cleared.

export { getClearingState } from './clearing';
export { describedLines, formatLineTitle, isActiveLine, selectJournalLines, type JournalLine } from './lines';
export { buildBankLine, buildRoleLine, postRecords, type NewJournalLine, type Posting } from './posting';
export {
  createNotSetUpError,
  findAccountingPeriod,
  findSharedJournal,
  getAccountingPeriod,
  hasCategoryTotals,
  lockJournal,
  takeExclusiveJournalLock,
  takeSharedJournalLock,
  type AccountingPeriod,
  type JournalScope,
} from './scope';
export {
  listAccountTotals,
  listMonthlyBankChanges,
  listReceivableBalances,
  sumOwnerBalances,
  type AccountTotal,
} from './totals';
