import {
  calendarDateField,
  endpoints,
  idField,
  type CalendarDate,
  type Deadline,
  type DeadlineReference,
  type EndpointRequest,
  type EndpointResponse,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';

export interface DueDeadline extends Pick<Deadline, 'id' | 'title' | 'dueOn'> {
  /** Null without an assignee, and empty for one without an office. */
  assigneeOffice: string | null;
}

const assignee = sql<DeadlineReference>`(
  select json_build_object('id', memberships.id, 'name', users.name)
  from memberships join users on users.id = user_id where memberships.id = assignee_membership_id
)`;
const vendor = sql<DeadlineReference>`(
  select json_build_object('id', id, 'name', name) from vendors where id = vendor_id
)`;
const document = sql<DeadlineReference>`(
  select json_build_object('id', id, 'name', title) from documents where id = document_id
)`;
const nextOccurrence = sql<Deadline['nextOccurrence']>`(
  select json_build_object('id', id, 'dueOn', due_on) from deadlines as later
  where series_id = deadlines.series_id and occurrence_number > deadlines.occurrence_number
  order by occurrence_number limit 1
)`;

function selectDeadlines(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'deadlines', Deadline> {
  const completedByName = sql<string | null>`
    case when completed_on is not null then ${selectAuthorName('completedBy')} end
  `;
  return database
    .selectFrom('deadlines')
    .select(['id', 'title', 'note', 'dueOn', 'recurrenceMonths', 'leadDays', 'completedOn', 'revision'])
    .select([assignee.as('assignee'), vendor.as('vendor'), document.as('document')])
    .select([completedByName.as('completedByName'), nextOccurrence.as('nextOccurrence')])
    .where('communityId', '=', communityId);
}

export function getDeadline(database: Database, communityId: string, deadlineId: string): Promise<Deadline> {
  return selectDeadlines(database, communityId)
    .where('id', '=', deadlineId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

async function hasAnyDeadline(database: Database, communityId: string): Promise<boolean> {
  const row = await database
    .selectFrom('deadlines')
    .select('id')
    .where('communityId', '=', communityId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function listDeadlines(
  database: Database,
  communityId: string,
  { status, ...pageRequest }: EndpointRequest<typeof endpoints.listDeadlines>,
): Promise<EndpointResponse<typeof endpoints.listDeadlines>> {
  const query = selectDeadlines(database, communityId);
  const page =
    status === 'open'
      ? await listPage(database, query.where('completedOn', 'is', null), pageRequest, {
          direction: 'asc',
          columns: { dueOn: calendarDateField, id: idField },
        })
      : await listPage(database, query.where('completedOn', 'is not', null), pageRequest, {
          direction: 'desc',
          columns: { completedOn: calendarDateField, id: idField },
        });
  return { ...page, hasDeadlines: page.items.length > 0 || (await hasAnyDeadline(database, communityId)) };
}

/** Selects the open deadlines whose lead time has begun by `date`, including the late ones. */
export function selectDueDeadlines(
  database: Database,
  communityId: string,
  date: CalendarDate,
): SelectQueryBuilder<DB, 'deadlines', object> {
  return database
    .selectFrom('deadlines')
    .where('deadlines.communityId', '=', communityId)
    .where('completedOn', 'is', null)
    .where(sql<SqlBool>`due_on - lead_days <= ${date}`);
}

/** Returns the rows of `selectDueDeadlines`, soonest first. */
export function listDueDeadlines(
  database: Database,
  communityId: string,
  date: CalendarDate,
): Promise<DueDeadline[]> {
  return selectDueDeadlines(database, communityId, date)
    .leftJoin('memberships', 'memberships.id', 'assigneeMembershipId')
    .select(['deadlines.id', 'title', 'dueOn', 'office as assigneeOffice'])
    .orderBy('dueOn')
    .orderBy('deadlines.id')
    .execute();
}
