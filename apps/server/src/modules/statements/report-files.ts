import {
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  formatNames,
  formatPaymentMethod,
  type AgingAccount,
  type PaymentFilter,
  type ReceivedPayment,
} from '@hoa/contract';
import type { Member } from '../../context';
import { createCsvResponse, toDollars, type CsvColumn } from '../../csv';
import type { Database } from '../../db/connection';
import type { FileResponse } from '../../http/file-transfer';
import { listAgingAccounts } from './aging-report';
import { listReceivedPayments } from './payment-report';

const AGING_COLUMNS: CsvColumn<AgingAccount>[] = [
  { header: 'Unit', getValue: (account) => account.unitLabel },
  { header: 'Owners', getValue: (account) => formatNames(account.ownerNames) },
  { header: 'Former owner', getValue: (account) => (account.isFormerOwner ? 'Yes' : 'No') },
  ...AGING_BUCKET_NAMES.map((name) => ({
    header: AGING_BUCKETS[name].label,
    getValue: (account: AgingAccount) => toDollars(account[name]),
  })),
  { header: 'Credit', getValue: (account) => toDollars(-account.creditCents) },
  { header: 'Balance', getValue: (account) => toDollars(account.balanceCents) },
];

const PAYMENT_COLUMNS: CsvColumn<ReceivedPayment>[] = [
  { header: 'Date', getValue: (payment) => payment.postedOn },
  { header: 'Unit', getValue: (payment) => payment.unitLabel },
  { header: 'Owners', getValue: (payment) => formatNames(payment.ownerNames) },
  { header: 'Type', getValue: (payment) => payment.title },
  { header: 'Method', getValue: (payment) => formatPaymentMethod(payment.paymentMethod) },
  { header: 'Check or account', getValue: (payment) => payment.paymentDetail },
  { header: 'Receipt', getValue: (payment) => payment.receiptNumber },
  { header: 'Memo', getValue: (payment) => payment.memo },
  { header: 'Amount', getValue: (payment) => toDollars(payment.receivedCents) },
];

export async function createAgingCsv(database: Database, member: Member): Promise<FileResponse> {
  const accounts = await listAgingAccounts(database, member);
  return createCsvResponse(`Aging ${member.today}.csv`, AGING_COLUMNS, accounts);
}

export async function createPaymentCsv(
  database: Database,
  member: Member,
  filter: PaymentFilter,
): Promise<FileResponse> {
  const payments = await listReceivedPayments(database, member, filter);
  return createCsvResponse(
    `Payments ${filter.endDate ?? member.today}.csv`,
    PAYMENT_COLUMNS,
    payments.toReversed(),
  );
}
