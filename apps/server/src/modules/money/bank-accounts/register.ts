import {
  calendarDateField,
  endpoints,
  getMonthStart,
  type EndpointResponse,
  type PageRequest,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import { formatLineTitle, selectJournalLines } from '../journal';
import { getBankAccount } from './queries';

const positionSchema = v.object({ postedOn: calendarDateField, sequenceNumber: sequenceNumberKey });
type RegisterPosition = v.InferOutput<typeof positionSchema>;

const END_OF_REGISTER: RegisterPosition = { postedOn: '9999-01-01', sequenceNumber: 0 };

function isBefore({ postedOn, sequenceNumber }: RegisterPosition): RawBuilder<SqlBool> {
  return sql`(posted_on, sequence_number) < (${postedOn}, ${sequenceNumber})`;
}

/** A canceled line and its reversal share a date, so only the month of `position` can have one without the other. */
function selectBalanceBefore(
  database: Database,
  { communityId, bankAccountId }: { communityId: string; bankAccountId: string },
  position: RegisterPosition,
): RawBuilder<number> {
  const monthStart = getMonthStart(position.postedOn);
  const monthTotal = selectJournalLines(database, communityId)
    .select(sql`coalesce(sum(amount_cents), 0)`.as('totalCents'))
    .where((builder) => builder.and({ bankAccountId, isCanceled: false }))
    .where('postedOn', '>=', monthStart)
    .where(isBefore(position));
  return sql`(${monthTotal} + (
    select coalesce(sum(amount_cents), 0) from monthly_totals
    where bank_account_id = ${bankAccountId} and month_start < ${monthStart}
  ))::bigint`;
}

/** An edited record appears once, as it is now. A void record stays, so that its check number is accounted for. */
export async function getRegister(
  database: Database,
  communityId: string,
  bankAccountId: string,
  { cursor, limit }: PageRequest,
): Promise<EndpointResponse<typeof endpoints.getRegister>> {
  const position = decodeCursor(positionSchema, cursor) ?? END_OF_REGISTER;
  const bankAccount = await getBankAccount(database, communityId, bankAccountId);
  const lines = await selectJournalLines(database, communityId)
    .selectAll()
    .select(selectBalanceBefore(database, { communityId, bankAccountId }, position).as('pageBalanceCents'))
    .where('bankAccountId', '=', bankAccountId)
    .where((builder) => builder.or({ isCanceled: false, reversalKind: 'void' }))
    .where(isBefore(position))
    .orderBy('postedOn', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();

  let newerChangesCents = 0;
  const items = lines.map((line) => {
    const runningBalanceCents = line.pageBalanceCents - newerChangesCents;
    newerChangesCents += line.isCanceled ? 0 : line.amountCents;
    const status = { isVoid: line.isCanceled, isReversal: line.reversedLineId !== null };
    return { ...line, ...status, title: formatLineTitle(line), runningBalanceCents };
  });
  const page = createPage(items, limit, ({ postedOn, sequenceNumber }) => ({ postedOn, sequenceNumber }));
  return { ...page, bankAccount };
}
