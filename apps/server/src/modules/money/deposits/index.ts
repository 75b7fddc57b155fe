export { addDepositItems, removeDepositItems } from './items';
export { findUndepositedSummary, listDepositPayments } from './queries';
export { insertDeposit } from './service';
