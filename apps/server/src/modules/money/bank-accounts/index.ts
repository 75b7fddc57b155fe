export {
  getBankAccount,
  getBankAccountKey,
  listBankAccountKeys,
  listBankAccounts,
  selectBankAccountName,
  type BankAccountKey,
} from './queries';
export { insertBankAccount } from './service';
