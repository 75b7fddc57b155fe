import {
  addCalendarDays,
  addSecondsToInstant,
  DAILY_REPORT_ITEM_KINDS,
  getZonedInstant,
  LIMITS,
} from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import type { Actor } from '../../context';
import type { Database } from '../../db/connection';
import { listUpcomingEvents } from '../events';
import { listJoinRequests } from '../join-requests';
import { listOverdueAccounts } from '../ledger';
import { listOpenRequests } from '../requests';
import { listCureDeadlines, listNoticesToMail } from '../violations';
import {
  buildCureItem,
  buildEventItem,
  buildJoinItem,
  buildNoticeItem,
  buildOverdueItem,
  buildRequestItem,
  type NewItem,
} from './item-builders';
import {
  CURE_LEAD_DAYS,
  EVENT_LEAD_DAYS,
  MIN_DAYS_OVERDUE,
  NEW_REQUEST_AGE_SECONDS,
  OLD_REQUEST_AGE_DAYS,
} from './thresholds';

/** Returns what needs the board's attention at `actor.now`, by urgency of kind and then oldest first. */
export async function collectItems(database: Database, actor: Actor, timeZone: string): Promise<NewItem[]> {
  const { communityId, now, today } = actor;
  const createdSince = addSecondsToInstant(now, -NEW_REQUEST_AGE_SECONDS);
  const createdBefore = getZonedInstant(addCalendarDays(today, -OLD_REQUEST_AGE_DAYS), '00:00', timeZone);
  const [violations, accounts, oldRequests, newRequests, notices, joinRequests, events] = await Promise.all([
    listCureDeadlines(database, communityId, addCalendarDays(today, CURE_LEAD_DAYS)),
    listOverdueAccounts(database, actor),
    listOpenRequests(database, { communityId, createdBefore }),
    listOpenRequests(database, { communityId, createdSince }),
    listNoticesToMail(database, communityId),
    listJoinRequests(database, communityId, { limit: LIMITS.unitCount }),
    listUpcomingEvents(database, actor, { status: 'any', withinDayCount: EVENT_LEAD_DAYS }),
  ]);

  const zonedDate = { today, timeZone };
  const items = [
    ...violations.map((violation) => buildCureItem(violation, zonedDate)),
    ...accounts.filter(({ daysOverdue }) => daysOverdue >= MIN_DAYS_OVERDUE).map(buildOverdueItem),
    ...oldRequests.map((request) => buildRequestItem('old_request', request, zonedDate)),
    ...newRequests.map((request) => buildRequestItem('new_request', request, zonedDate)),
    ...notices.map((notice) => buildNoticeItem(notice, zonedDate)),
    ...joinRequests.items.map((joinRequest) => buildJoinItem(joinRequest, zonedDate)),
    ...events.map((event) => buildEventItem(event, zonedDate)),
  ];
  return sortBy(items, [(item) => DAILY_REPORT_ITEM_KINDS.indexOf(item.kind), (item) => -item.ageDays]);
}
