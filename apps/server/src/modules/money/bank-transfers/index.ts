export { insertBankTransfer } from './service';
