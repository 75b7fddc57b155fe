export { BANK_TRANSFER_KIND } from './service';
