import type { CsvExport } from '../csv-export';
import { ACCOUNTING_EXPORTS } from './accounting';
import { ANNOUNCEMENT_EXPORTS } from './announcements';
import { APPLICATION_EXPORTS } from './applications';
import { ASSESSMENT_EXPORTS } from './assessments';
import { BANK_FILE_EXPORTS } from './bank-files';
import { BANK_RECORD_EXPORTS } from './bank-records';
import { BUDGET_EXPORTS } from './budgets';
import { COMMUNITY_EXPORTS } from './community';
import { DAILY_REPORT_EXPORTS } from './daily-reports';
import { DEBT_COLLECTION_EXPORTS } from './debt-collections';
import { EVENT_EXPORTS } from './events';
import { LEDGER_EXPORTS } from './ledger';
import { MEETING_EXPORTS } from './meetings';
import { NOTICE_EXPORTS } from './notices';
import { PAYMENT_EXPORTS } from './payments';
import { PEOPLE_EXPORTS } from './people';
import { REQUEST_EXPORTS } from './requests';
import { UNIT_EXPORTS } from './units';
import { VIOLATION_EXPORTS } from './violations';
import { VOTING_EXPORTS } from './voting';

export const CSV_EXPORTS: CsvExport[] = [
  ...COMMUNITY_EXPORTS,
  ...UNIT_EXPORTS,
  ...PEOPLE_EXPORTS,
  ...LEDGER_EXPORTS,
  ...ASSESSMENT_EXPORTS,
  ...PAYMENT_EXPORTS,
  ...DEBT_COLLECTION_EXPORTS,
  ...ACCOUNTING_EXPORTS,
  ...BANK_RECORD_EXPORTS,
  ...BANK_FILE_EXPORTS,
  ...BUDGET_EXPORTS,
  ...REQUEST_EXPORTS,
  ...APPLICATION_EXPORTS,
  ...VIOLATION_EXPORTS,
  ...NOTICE_EXPORTS,
  ...MEETING_EXPORTS,
  ...VOTING_EXPORTS,
  ...DAILY_REPORT_EXPORTS,
  ...EVENT_EXPORTS,
  ...ANNOUNCEMENT_EXPORTS,
];
