export {
  assertBankDate,
  assertRecordEditable,
  auditRecordChange,
  BANK_RECORD_TABLES,
  getBankRecord,
  hasBankRecordsBefore,
  voidBankRecord,
} from './service';
