export { insertBankTransactions, matchAutomatically } from './automatic-matching';
export { deleteImportedTransactions, lockImportedTransactions } from './undo';
export { listAccountNumbers } from './unmatched';
