import {
  calendarDateField,
  canActAsOwner,
  canViewBoardRecords,
  endpoints,
  getApplicationNextStep,
  type ApplicationFilter,
  type ApplicationSummary,
  type CalendarDate,
  type EndpointRequest,
  type EndpointResponse,
  type ProcessReader,
  type ResalePreview,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { DESCENDING_SEQUENCE, listPage, sequenceNumberKey } from '../../../db/pagination';
import { matchesOwnership, matchesSearch } from '../../../db/search';
import type { CommunityDate } from '../../platform/letters';
import { selectApplications, type ApplicationQuery, type ApplicationRow } from './record';

/** A condition on an `applications` row. It is a literal, so that it can use the partial index. */
export const isOpenApplication = sql<SqlBool>`applications.status in ('in_review', 'reconsidering')`;

const FILTER_CONDITIONS: Record<ApplicationFilter, RawBuilder<SqlBool>> = {
  open: isOpenApplication,
  approved: sql`applications.status = 'approved'`,
  denied: sql`applications.status = 'denied'`,
  closed: sql`applications.status in ('withdrawn', 'closed')`,
};

function toSummary(row: ApplicationRow, today: CalendarDate, reader: ProcessReader): ApplicationSummary {
  return {
    ...pick(row, ['id', 'title', 'status', 'unitId', 'unitLabel', 'decisionDueDate']),
    decidedOn: row.decision?.decidedOn ?? null,
    conditions: row.status === 'approved' ? row.decisionText : '',
    nextStep: getApplicationNextStep({ ...row, today }, reader),
    isEarlierApproval: false,
  };
}

/** Returns what the unit's current owners may see of `row`, which is their own or an earlier owner's approval. */
function toOwnerSummary(row: ApplicationRow, today: CalendarDate): ApplicationSummary {
  const summary = toSummary(row, today, 'owner');
  if (row.buyerTitle === null || row.buyerConditions === null) {
    return summary;
  }
  return {
    ...summary,
    title: row.buyerTitle,
    conditions: row.buyerConditions,
    decisionDueDate: null,
    isEarlierApproval: true,
  };
}

function isVisibleToOwner({ ownershipIds }: Member): RawBuilder<SqlBool> {
  return sql`(
    ownerships.unit_id in (select unit_id from ownerships as owned where ${isAnyOf('owned.id', ownershipIds)})
    and (${isAnyOf('ownerships.id', ownershipIds)} or buyer_title is not null)
  )`;
}

/** An owner's search skips earlier approvals, since a match would reveal the seller's name or words. */
function matchesApplication(member: Member, search: string): RawBuilder<SqlBool> {
  if (search === '') {
    return sql`true`;
  }
  const isMatch = sql<SqlBool>`(
    ${matchesSearch('applications.searchText', search)}
    or ${matchesOwnership('applications.ownershipId', member.communityId, search)}
  )`;
  return canViewBoardRecords(member) ? isMatch : sql`${isMatch} and buyer_title is null`;
}

export async function listApplications(
  database: Database,
  member: Member,
  { filter, unitId, search, ...pageRequest }: EndpointRequest<typeof endpoints.listApplications>,
): Promise<EndpointResponse<typeof endpoints.listApplications>> {
  const { today } = member;
  const canViewAll = canViewBoardRecords(member);
  const visibleRows = selectApplications(database, member)
    .where((builder) => builder.and({ unitId }))
    .where(canViewAll ? sql<SqlBool>`true` : isVisibleToOwner(member));
  const query = visibleRows
    .where(filter === undefined ? sql<SqlBool>`true` : FILTER_CONDITIONS[filter])
    .where(matchesApplication(member, search));
  const [page, { openCount }] = await Promise.all([
    filter === 'open'
      ? listPage(database, query, pageRequest, {
          direction: 'asc',
          columns: { decisionDueDate: calendarDateField, sequenceNumber: sequenceNumberKey },
        })
      : listPage(database, query, pageRequest, DESCENDING_SEQUENCE),
    visibleRows
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('openCount'))
      .where(isOpenApplication)
      .executeTakeFirstOrThrow(),
  ]);
  const items = page.items.map((row) =>
    canViewAll && !canActAsOwner(member, row.ownershipId)
      ? toSummary(row, today, 'board')
      : toOwnerSummary(row, today),
  );
  return { ...page, items, openCount };
}

function selectOpenApplications(database: Database, scope: CommunityDate): ApplicationQuery {
  return selectApplications(database, scope)
    .where(isOpenApplication)
    .orderBy('decisionDueDate')
    .orderBy('applications.sequenceNumber');
}

/** Returns what the board has to decide, with the board's next step, earliest deadline first. */
export async function listOpenApplications(
  database: Database,
  scope: CommunityDate,
): Promise<ApplicationSummary[]> {
  const rows = await selectOpenApplications(database, scope).execute();
  return rows.map((row) => toSummary(row, scope.today, 'board'));
}

/** Like `listOpenApplications`, for the units that `member` owns and with the owner's next step. */
export async function listOwnOpenApplications(
  database: Database,
  member: Member,
): Promise<ApplicationSummary[]> {
  const rows = await selectOpenApplications(database, member)
    .where(isAnyOf('applications.ownershipId', member.ownershipIds))
    .execute();
  return rows.map((row) => toOwnerSummary(row, member.today));
}

/** Returns every approval for the unit, oldest first, as its current owners see it. */
export async function listApprovedChanges(
  database: Database,
  scope: CommunityDate,
  unitId: string,
): Promise<ResalePreview['approvedChanges']> {
  const rows = await selectApplications(database, scope)
    .where('unitId', '=', unitId)
    .where(FILTER_CONDITIONS.approved)
    .orderBy('applications.sequenceNumber')
    .execute();
  return rows
    .map((row) => toOwnerSummary(row, scope.today))
    .flatMap(({ title, decidedOn, conditions }) =>
      decidedOn ? { title, approvedOn: decidedOn, conditions } : [],
    );
}

export async function findEarlierApplication(
  database: Database,
  scope: CommunityDate,
  { unitId, sequenceNumber }: ApplicationRow,
): Promise<ApplicationSummary | null> {
  const row = await selectApplications(database, scope)
    .where('unitId', '=', unitId)
    .where('applications.sequenceNumber', '<', sequenceNumber)
    .orderBy('applications.sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row === undefined ? null : toSummary(row, scope.today, 'board');
}
