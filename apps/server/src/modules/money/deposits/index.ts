export { addDepositItems, removeDepositItems } from './items';
export { findUndepositedSummary, listDepositPayments } from './queries';
export { DEPOSIT_KIND } from './service';
