export {
  assertBankDate,
  assertRecordEditable,
  auditRecordChange,
  getBankRecord,
  hasBankRecordsBefore,
  voidBankRecord,
} from './service';
