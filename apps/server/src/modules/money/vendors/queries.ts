import {
  endpoints,
  getYearStart,
  type CalendarDate,
  type EndpointRequest,
  type Page,
  type Vendor,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch } from '../../../db/search';
import { NotFoundError } from '../../../errors';

const lastExpense = sql<Vendor['lastExpense']>`(
  select to_json(latest) from (
    select paid_on, amount_cents, bank_account_id, payment_method, purpose, lines -> 0 ->> 'glAccountId' as gl_account_id
    from expenses
    where vendor_id = vendors.id and voided_at is null and not is_outstanding_check
    order by paid_on desc, sequence_number desc limit 1
  ) as latest
)`;

/** What the enclosing query's vendor was paid in the year in which accounting started, before its first day. */
export const priorVendorCents = sql<number>`(
  select coalesce(sum((total ->> 'amountCents')::bigint), 0)::bigint
  from accounting_setups, jsonb_array_elements(vendor_totals) as total
  where community_id = vendors.community_id and total ->> 'vendorId' = vendors.id::text
)`;

/** What the enclosing query's vendor was paid from `yearStart` on, with its total from before accounting started. */
function selectPaidCents(yearStart: CalendarDate): RawBuilder<number> {
  return sql`((
    select coalesce(sum(amount_cents), 0) from expenses
    where vendor_id = vendors.id and paid_on >= ${yearStart} and voided_at is null and not is_outstanding_check
  ) + case
    when (select start_date from accounting_setups where community_id = vendors.community_id) > ${yearStart}
    then ${priorVendorCents} else 0
  end)::bigint`;
}

function selectVendors(
  database: Database,
  { communityId, today }: Actor,
): SelectQueryBuilder<DB, 'vendors', Vendor> {
  return database
    .selectFrom('vendors')
    .selectAll()
    .select([lastExpense.as('lastExpense'), selectPaidCents(getYearStart(today)).as('paidThisYearCents')])
    .where('communityId', '=', communityId);
}

export function getVendor(database: Database, actor: Actor, vendorId: string): Promise<Vendor> {
  return selectVendors(database, actor)
    .where('id', '=', vendorId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function listVendors(
  database: Database,
  actor: Actor,
  { search, ...page }: EndpointRequest<typeof endpoints.listVendors>,
): Promise<Page<Vendor>> {
  const query = selectVendors(database, actor).where(matchesSearch('normalizedName', search));
  return listPage(database, query, page, {
    direction: 'asc',
    columns: { isArchived: v.boolean(), name: textKey },
  });
}
