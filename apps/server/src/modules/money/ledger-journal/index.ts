export { findEntryAccounting } from './entry-accounting';
export { listOpeningBalances, postOpeningReceivables } from './opening-receivables';
export { journalLedgerEntries, postLedgerEntries, postLedgerPeriod } from './postings';
