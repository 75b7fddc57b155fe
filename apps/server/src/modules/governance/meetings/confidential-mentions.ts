import type { ConfidentialMention, Meeting, PublicMinutes } from '@hoa/contract';
import { sql } from 'kysely';
import { defineTask } from '../../../concurrency/task-pool';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { findMentions } from './mention-search';
import type { Household } from './name-index';

const runMentionSearch = defineTask<typeof findMentions>(
  new URL('mention-search.ts', import.meta.url),
  'findMentions',
);

/** Includes tenants and former owners. */
function listHouseholds(database: Database, communityId: string): Promise<Household[]> {
  const residentNames = sql<string[]>`array(select name from residents where ownership_id = ownerships.id)`;
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownerships.id as ownershipId', 'label as unitLabel', 'streetAddress'])
    .select(residentNames.as('residentNames'))
    .where('ownerships.communityId', '=', communityId)
    .execute();
}

/** Returns the ownerships whose request, violation, application or account is a confidential item of the meeting. */
async function listLinkedOwnershipIds(database: Database, meetingId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('agendaItems')
    .leftJoin('requests', 'requests.id', 'agendaItems.refId')
    .leftJoin('violations', 'violations.id', 'agendaItems.refId')
    .leftJoin('applications', 'applications.id', 'agendaItems.refId')
    .select(({ fn }) =>
      fn
        .coalesce(
          'agendaItems.ownershipId',
          'requests.ownershipId',
          'violations.ownershipId',
          'applications.ownershipId',
        )
        .as('ownershipId'),
    )
    .where('agendaItems.meetingId', '=', meetingId)
    .where('agendaItems.isConfidential', '=', true)
    .execute();
  return rows.flatMap(({ ownershipId }) => ownershipId ?? []);
}

function listConfidentialTexts({ agendaItems, motions }: Meeting): string[] {
  return [
    ...agendaItems.filter((item) => item.isConfidential).flatMap(({ summary, note }) => [summary, note]),
    ...motions.filter((motion) => motion.isConfidential).map((motion) => motion.text),
  ];
}

/** Returns each line of `minutes` that names someone on the roster, or a unit, from a confidential item or motion. */
export async function listConfidentialMentions(
  { database, taskPool }: Pick<Context, 'database' | 'taskPool'>,
  member: Member,
  meeting: Meeting,
  minutes: PublicMinutes,
): Promise<ConfidentialMention[]> {
  const confidentialTexts = listConfidentialTexts(meeting);
  if (confidentialTexts.length === 0) {
    return [];
  }
  const [households, linkedOwnershipIds] = await Promise.all([
    listHouseholds(database, member.communityId),
    listLinkedOwnershipIds(database, meeting.id),
  ]);
  return runMentionSearch({ taskPool }, member, {
    minutes,
    confidentialTexts,
    households,
    linkedOwnershipIds,
  });
}
