import {
  addCalendarDays,
  type CalendarDate,
  type CureDeadline,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
  type ViolationCounts,
  type ViolationFilter,
  type ViolationSummary,
} from '@hoa/contract';
import { sql, type NotNull, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { DESCENDING_SEQUENCE, listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesOwnership, matchesSearch } from '../../../db/search';
import {
  extendedDeadline,
  isCurrentLetter,
  selectNeedsMailing,
  type CommunityDate,
} from '../../platform/letters';

type SummaryQuery = SelectQueryBuilder<
  DB,
  'violations' | 'units',
  ViolationSummary & { sequenceNumber: number }
>;

const isOpen = sql<boolean>`violations.status in ('draft', 'noticed', 'escalated')`;
const isDraft = sql<boolean>`violations.status = 'draft'`;
const isAwaitingCure = sql<boolean>`violations.status in ('noticed', 'escalated')`;

/** The cure date of a `violations` row, or that of its latest notice if a late delivery has made that later. */
export const cureDate = sql<CalendarDate | null>`greatest(violations.cure_by, (
  select ${extendedDeadline} from letters
  where matter_id = violations.id and letters.kind = 'violation_notice' and ${isCurrentLetter}
))`;

function selectIdsToMail({ communityId, today }: CommunityDate): RawBuilder<string> {
  return sql`(
    select matter_id from letters
    where letters.community_id = ${communityId} and ${selectNeedsMailing(today)} and kind = 'violation_notice'
  )`;
}

/** Comparing `cure_by` first spares most rows the subquery. */
export function selectIsCureDue(lastCureDate: CalendarDate): RawBuilder<boolean> {
  return sql`(${isAwaitingCure} and violations.cure_by <= ${lastCureDate} and ${cureDate} <= ${lastCureDate})`;
}

function selectIdsAwaitingAction({ communityId, today }: CommunityDate): RawBuilder<string> {
  const isPastCureDate = selectIsCureDue(addCalendarDays(today, -1));
  return sql`(
    select id from violations where community_id = ${communityId} and ${isOpen} and (${isDraft} or ${isPastCureDate})
    union ${selectIdsToMail({ communityId, today })}
  )`;
}

function matchesFilter(filter: ViolationFilter | undefined, scope: CommunityDate): RawBuilder<boolean> {
  switch (filter) {
    case undefined:
      return sql`true`;
    case 'awaiting_action':
      return sql`violations.id in ${selectIdsAwaitingAction(scope)}`;
    case 'noticed':
      return isAwaitingCure;
    case 'draft':
      return isDraft;
    case 'done':
      return sql`not ${isOpen}`;
  }
}

function matchesViolation(communityId: string, search: string): RawBuilder<boolean> {
  return sql`(
    ${matchesSearch('violations.searchText', search)}
    or ${matchesOwnership('violations.ownershipId', communityId, search)}
  )`;
}

export function selectViolationSummaries(database: Database, scope: CommunityDate): SummaryQuery {
  return database
    .selectFrom('violations')
    .innerJoin('units', 'units.id', 'violations.unitId')
    .select([
      'violations.id',
      'sequenceNumber',
      'status',
      'category',
      'observedOn',
      'unitId',
      'label as unitLabel',
    ])
    .select([
      cureDate.as('cureBy'),
      sql<boolean>`violations.id in ${selectIdsToMail(scope)}`.as('needsMailing'),
    ])
    .where('violations.communityId', '=', scope.communityId);
}

export function countViolations(database: Database, scope: CommunityDate): Promise<ViolationCounts> {
  return database
    .selectFrom('violations')
    .select([
      sql<number>`(select count(*) from ${selectIdsAwaitingAction(scope)} as ids)`.as('awaitingAction'),
      sql<number>`count(*) filter (where ${isAwaitingCure})`.as('noticed'),
      sql<number>`count(*) filter (where ${isDraft})`.as('draft'),
    ])
    .where('communityId', '=', scope.communityId)
    .where(isOpen)
    .executeTakeFirstOrThrow();
}

export async function listViolations(
  database: Database,
  scope: CommunityDate,
  { filter, search, ...pageRequest }: EndpointRequest<typeof endpoints.listViolations>,
): Promise<EndpointResponse<typeof endpoints.listViolations>> {
  const query = selectViolationSummaries(database, scope)
    .where(matchesFilter(filter, scope))
    .where(matchesViolation(scope.communityId, search));
  const [page, counts] = await Promise.all([
    listPage(database, query, pageRequest, DESCENDING_SEQUENCE),
    countViolations(database, scope),
  ]);
  return { ...page, counts };
}

/** Returns drafts, violations past their cure date and those with a notice to mail, oldest first. */
export function listViolationsAwaitingAction(
  database: Database,
  scope: CommunityDate,
  limit: number,
): Promise<ViolationSummary[]> {
  return selectViolationSummaries(database, scope)
    .where(matchesFilter('awaiting_action', scope))
    .orderBy('sequenceNumber')
    .limit(limit)
    .execute();
}

/** Returns the unmet cure deadlines on or before `lastCureDate`, earliest first. Yesterday gives the passed ones. */
export function listCureDeadlines(
  database: Database,
  scope: CommunityDate,
  lastCureDate: CalendarDate,
): Promise<CureDeadline[]> {
  return selectViolationSummaries(database, scope)
    .where(selectIsCureDue(lastCureDate))
    .$narrowType<{ cureBy: NotNull }>()
    .orderBy('cureBy')
    .orderBy('sequenceNumber')
    .execute();
}
