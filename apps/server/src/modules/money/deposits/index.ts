export { addDepositItems, assignDepositItems, removeDepositItems } from './items';
export { findUndepositedSummary, listDepositPayments } from './queries';
export { insertDeposit } from './service';
