import {
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  formatNames,
  formatPaymentMethod,
  type AgingRow,
  type PaymentFilter,
  type ReceivedPayment,
} from '@hoa/contract';
import type { Member } from '../../../context';
import {
  createCsvResponse,
  createPagedCsvResponse,
  formatBoolean,
  toDollars,
  type CsvColumns,
} from '../../../csv';
import type { Database } from '../../../db/connection';
import type { FileResponse } from '../../../http/file-transfer';
import { listAgingRows } from './aging-report';
import { listReceivedPayments } from './payment-report';

const UNLIMITED_PAGE = { limit: Number.MAX_SAFE_INTEGER };

const BUCKET_COLUMNS: CsvColumns<AgingRow> = Object.fromEntries(
  AGING_BUCKET_NAMES.map((name) => [AGING_BUCKETS[name].label, (row) => toDollars(row[name])]),
);

const AGING_COLUMNS: CsvColumns<AgingRow> = {
  Unit: (row) => row.unitLabel,
  Owners: (row) => formatNames(row.ownerNames),
  'Former owner': (row) => formatBoolean(row.isFormerOwner),
  ...BUCKET_COLUMNS,
  Credit: (row) => toDollars(-row.creditCents),
  Balance: (row) => toDollars(row.balanceCents),
};

const PAYMENT_COLUMNS: CsvColumns<ReceivedPayment> = {
  Date: (payment) => payment.postedOn,
  Unit: (payment) => payment.unitLabel,
  Owners: (payment) => formatNames(payment.ownerNames),
  Type: (payment) => payment.title,
  Method: (payment) => formatPaymentMethod(payment.paymentMethod),
  'Check or account': (payment) => payment.paymentDetail,
  Receipt: (payment) => payment.receiptNumber,
  Memo: (payment) => payment.memo,
  Amount: (payment) => toDollars(payment.receivedCents),
};

export async function createAgingCsv(database: Database, member: Member): Promise<FileResponse> {
  const { items: rows } = await listAgingRows(database, member, UNLIMITED_PAGE);
  return createCsvResponse(`Aging ${member.today}.csv`, AGING_COLUMNS, rows);
}

export function createPaymentCsv(
  database: Database,
  member: Member,
  filter: PaymentFilter,
): Promise<FileResponse> {
  const fileName = `Payments ${filter.endDate ?? member.today}.csv`;
  return createPagedCsvResponse(fileName, PAYMENT_COLUMNS, (pageRequest) =>
    listReceivedPayments(database, member, { ...filter, ...pageRequest }, 'asc'),
  );
}
