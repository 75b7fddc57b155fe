import {
  buildUsualDeadlines,
  getCalendarDate,
  isSameText,
  MONTHS_PER_YEAR,
  type CalendarDate,
  type UsualDeadline,
  type UsualDeadlineKind,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { getCommunity, lockCommunity } from '../../people/communities';
import { insertDeadline } from './service';

async function findAnnualMeetingDate(
  database: Database,
  { communityId, timeZone }: Member,
): Promise<CalendarDate | undefined> {
  const meeting = await database
    .selectFrom('meetings')
    .select('date')
    .where((builder) => builder.and({ communityId, type: 'annual' }))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return meeting && getCalendarDate(meeting.date, timeZone);
}

export async function listUsualDeadlines(database: Database, member: Member): Promise<UsualDeadline[]> {
  const { communityId, today } = member;
  const { fiscalYearStartMonth } = await getCommunity(database, communityId);
  const annualMeetingDate = await findAnnualMeetingDate(database, member);
  const openDeadlines = await database
    .selectFrom('deadlines')
    .select('title')
    .where('communityId', '=', communityId)
    .where('completedOn', 'is', null)
    .execute();
  return buildUsualDeadlines({ today, fiscalYearStartMonth, annualMeetingDate }).filter(
    (usualDeadline) => !openDeadlines.some(({ title }) => isSameText(title, usualDeadline.title)),
  );
}

export function createUsualDeadlines(
  database: Database,
  member: Member,
  kinds: UsualDeadlineKind[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const deadlines = await listUsualDeadlines(transaction, member);
    for (const { title, note, dueOn, leadDays } of deadlines.filter(({ kind }) => kinds.includes(kind))) {
      await insertDeadline(transaction, member, {
        title,
        note,
        dueOn,
        leadDays,
        recurrenceMonths: MONTHS_PER_YEAR,
      });
    }
  });
}
