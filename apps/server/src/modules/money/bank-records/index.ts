export { BANK_RECORD_TABLES, getBankRecord, hasBankRecordsBefore } from './queries';
export {
  assertBankDate,
  createBankRecord,
  getCreationColumns,
  insertBankRecord,
  markBankRecordVoid,
  updateBankRecord,
  voidBankRecord,
  type BankRecordChanges,
  type BankRecordKind,
  type BankRecordWrite,
} from './service';
