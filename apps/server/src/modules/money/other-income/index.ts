export { insertOtherIncome } from './service';
