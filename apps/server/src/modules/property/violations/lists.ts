import {
  endpoints,
  getViolationNextStep,
  getViolationStage,
  type CalendarDate,
  type EndpointRequest,
  type EndpointResponse,
  type NextStep,
  type OwnViolation,
  type StoredPhoto,
  type ViolationCounts,
  type ViolationFacts,
  type ViolationFilter,
  type ViolationSummary,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf, selectExists } from '../../../db/expressions';
import { DESCENDING_SEQUENCE, listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesOwnership, matchesSearch } from '../../../db/search';
import { buildPhoto, selectAttachmentIds } from '../../platform/attachments';
import { selectNeedsMailing } from '../../platform/letters';
import {
  cureDate,
  selectStoredFacts,
  toViolationFacts,
  type StoredFacts,
  type ViolationScope,
} from './facts';

type ViolationRow = Omit<ViolationSummary, 'stage' | 'nextStep' | 'photos'> & { sequenceNumber: number };
type SummaryRow = ViolationRow & { storedFacts: StoredFacts | null; photoIds: string[] };
type ViolationQuery<Row> = SelectQueryBuilder<DB, 'violations' | 'units', Row>;

/** A violation that has a notice and has not ended. */
export interface ActiveViolation extends ViolationRow {
  cureBy: CalendarDate;
  facts: ViolationFacts;
  nextStep: NextStep;
}

const isOpen = sql<boolean>`violations.status in ('draft', 'noticed', 'escalated')`;
const isDraft = sql<boolean>`violations.status = 'draft'`;
export const isAwaitingCure = sql<boolean>`violations.status in ('noticed', 'escalated')`;
const isFormalViolationLetter = sql<boolean>`letters.kind in ('violation_notice', 'hearing_notice', 'hearing_decision', 'fine_notice')`;
const photoIds = selectAttachmentIds('violationId', 'violations.id').as('photoIds');

function buildPhotos(communityId: string, row: Pick<SummaryRow, 'id' | 'photoIds'>): StoredPhoto[] {
  return row.photoIds.map((photoId) =>
    buildPhoto(endpoints.downloadViolationPhoto, { communityId, violationId: row.id, photoId }),
  );
}

function selectIdsToMail({ communityId, today }: ViolationScope): RawBuilder<string> {
  return sql`(
    select matter_id from letters
    where letters.community_id = ${communityId} and ${selectNeedsMailing(today)} and ${isFormalViolationLetter}
  )`;
}

/** Comparing `cure_by` first spares most rows the subquery. */
export function selectIsCureDue(lastCureDate: CalendarDate): RawBuilder<boolean> {
  return sql`(${isAwaitingCure} and violations.cure_by <= ${lastCureDate} and ${cureDate} <= ${lastCureDate})`;
}

export function selectViolationRows(database: Database, scope: ViolationScope): ViolationQuery<ViolationRow> {
  const needsMailing = selectExists(
    sql`letters where matter_id = violations.id and ${selectNeedsMailing(scope.today)} and ${isFormalViolationLetter}`,
  );
  return database
    .selectFrom('violations')
    .innerJoin('units', 'units.id', 'violations.unitId')
    .select(['violations.id', 'sequenceNumber', 'status', 'category', 'observedOn'])
    .select(['unitId', 'label as unitLabel', cureDate.as('cureBy')])
    .select(needsMailing.as('needsMailing'))
    .where('violations.communityId', '=', scope.communityId);
}

export function selectSummaryRows(database: Database, scope: ViolationScope): ViolationQuery<SummaryRow> {
  const storedFacts = sql<StoredFacts | null>`case when ${isAwaitingCure} then ${selectStoredFacts(scope)} end`;
  return selectViolationRows(database, scope).select([storedFacts.as('storedFacts'), photoIds]);
}

export function toViolationSummary(
  { storedFacts, ...row }: SummaryRow,
  { communityId, today }: ViolationScope,
): ViolationSummary {
  const photos = buildPhotos(communityId, row);
  if (storedFacts === null) {
    return { ...row, photos, stage: row.status, nextStep: null };
  }
  const facts = toViolationFacts(row, storedFacts, today);
  return { ...row, photos, stage: getViolationStage(facts), nextStep: getViolationNextStep(facts, 'board') };
}

function selectActiveRows(
  database: Database,
  scope: ViolationScope,
): ViolationQuery<ViolationRow & { storedFacts: StoredFacts }> {
  return selectViolationRows(database, scope)
    .select(selectStoredFacts(scope).as('storedFacts'))
    .where(isAwaitingCure)
    .orderBy('sequenceNumber');
}

/** Returns the oldest first, each with the board's next step. */
export async function listActiveViolations(
  database: Database,
  scope: ViolationScope,
): Promise<ActiveViolation[]> {
  const rows = await selectActiveRows(database, scope).execute();
  return rows.flatMap(({ storedFacts, ...row }) => {
    const { cureBy } = row;
    const facts = toViolationFacts(row, storedFacts, scope.today);
    const nextStep = getViolationNextStep(facts, 'board');
    return nextStep === null || cureBy === null ? [] : { ...row, cureBy, facts, nextStep };
  });
}

/** Returns the active violations of the units that `member` owns, each with the owner's next step. */
export async function listOwnViolations(database: Database, member: Member): Promise<OwnViolation[]> {
  const letterId = sql<string>`(
    select id from letters where matter_id = violations.id and ${isFormalViolationLetter} order by number desc limit 1
  )`;
  const rows = await selectActiveRows(database, member)
    .select(letterId.as('letterId'))
    .where(isAnyOf('violations.ownershipId', member.ownershipIds))
    .execute();
  return rows.flatMap((row) => {
    const nextStep = getViolationNextStep(toViolationFacts(row, row.storedFacts, member.today), 'owner');
    return nextStep === null ? [] : { ...row, nextStep };
  });
}

/** The drafts, the violations whose next step is due, and those with a letter to mail. */
function selectIdsAwaitingAction(
  scope: ViolationScope,
  activeViolations: ActiveViolation[],
): RawBuilder<string> {
  const dueIds = activeViolations.filter(({ nextStep }) => nextStep.status !== 'waiting').map(({ id }) => id);
  return sql`(
    select id from violations where community_id = ${scope.communityId} and ${isDraft}
    union ${selectIdsToMail(scope)} union select unnest(${dueIds}::uuid[])
  )`;
}

function matchesViolation(communityId: string, search: string): RawBuilder<boolean> {
  return sql`(
    ${matchesSearch('violations.searchText', search)}
    or ${matchesOwnership('violations.ownershipId', communityId, search)}
  )`;
}

function countViolations(
  database: Database,
  communityId: string,
  idsAwaitingAction: RawBuilder<string>,
): Promise<ViolationCounts> {
  return database
    .selectFrom('violations')
    .select([
      sql<number>`(select count(*) from ${idsAwaitingAction} as ids)`.as('awaitingAction'),
      sql<number>`count(*) filter (where ${isAwaitingCure})`.as('noticed'),
      sql<number>`count(*) filter (where ${isDraft})`.as('draft'),
    ])
    .where('communityId', '=', communityId)
    .where(isOpen)
    .executeTakeFirstOrThrow();
}

export async function listViolations(
  database: Database,
  scope: ViolationScope,
  { filter, search, ...pageRequest }: EndpointRequest<typeof endpoints.listViolations>,
): Promise<EndpointResponse<typeof endpoints.listViolations>> {
  const idsAwaitingAction = selectIdsAwaitingAction(scope, await listActiveViolations(database, scope));
  const conditions: Record<ViolationFilter, RawBuilder<boolean>> = {
    awaiting_action: sql`violations.id in ${idsAwaitingAction}`,
    noticed: isAwaitingCure,
    draft: isDraft,
    done: sql`not ${isOpen}`,
  };
  const query = selectSummaryRows(database, scope)
    .where(filter === undefined ? sql<boolean>`true` : conditions[filter])
    .where(search === '' ? sql<boolean>`true` : matchesViolation(scope.communityId, search));
  const [page, counts] = await Promise.all([
    listPage(database, query, pageRequest, DESCENDING_SEQUENCE),
    countViolations(database, scope.communityId, idsAwaitingAction),
  ]);
  return { ...page, items: page.items.map((row) => toViolationSummary(row, scope)), counts };
}

/** Counts the violations that need the board, and returns the oldest `limit` of them. */
export async function listViolationsAwaitingAction(
  database: Database,
  scope: ViolationScope,
  limit: number,
  activeViolations: ActiveViolation[],
): Promise<{ count: number; items: ViolationSummary[] }> {
  const ids = selectIdsAwaitingAction(scope, activeViolations);
  const rows = await selectViolationRows(database, scope)
    .select(sql<number>`(select count(*) from ${ids} as ids)`.as('totalCount'))
    .select(photoIds)
    .where(sql<boolean>`violations.id in ${ids}`)
    .orderBy('sequenceNumber')
    .limit(limit)
    .execute();
  const items = rows.map((row) => {
    const violation = activeViolations.find(({ id }) => id === row.id);
    const photos = buildPhotos(scope.communityId, row);
    return violation === undefined
      ? { ...row, photos, stage: row.status, nextStep: null }
      : { ...row, photos, stage: getViolationStage(violation.facts), nextStep: violation.nextStep };
  });
  return { count: rows[0]?.totalCount ?? 0, items };
}
