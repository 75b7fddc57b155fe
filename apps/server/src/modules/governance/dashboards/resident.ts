import { addSecondsToInstant, canViewOwnerRecords, type ResidentDashboard } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listUnreadLetters } from '../../platform/letters';
import { listOwnOpenApplications } from '../../property/applications';
import { listOpenRequests } from '../../property/requests';
import { filterNotices, listOwnViolations } from '../../property/violations';
import { listDashboardAnnouncements } from '../announcements';
import { listRecentDocuments } from '../documents';
import { listPendingBallots } from '../elections';
import { listUpcomingEvents } from '../events';
import { listOwnBalances } from './own-balances';

const REQUEST_LIMIT = 10;
const EVENT_LIMIT = 3;
const DOCUMENT_LIMIT = 3;
const RECENT_DOCUMENT_AGE_SECONDS = 90 * 24 * 60 * 60;

/** Covers all of the caller's own units, so that switching among them needs no request. */
export async function getResidentDashboard(database: Database, member: Member): Promise<ResidentDashboard> {
  const { communityId, now, today } = member;
  const [
    balances,
    unreadLetters,
    ownViolations,
    announcements,
    openRequests,
    openApplications,
    events,
    latestDocuments,
    pendingBallots,
  ] = await Promise.all([
    listOwnBalances(database, member),
    listUnreadLetters(database, member),
    listOwnViolations(database, member),
    listDashboardAnnouncements(database, member),
    listOpenRequests(database, { communityId, resident: member, limit: REQUEST_LIMIT }),
    listOwnOpenApplications(database, member),
    listUpcomingEvents(database, member, {
      status: 'scheduled',
      shouldIncludeCanceled: true,
      shouldExcludeOwnerOnly: !canViewOwnerRecords(member),
      limit: EVENT_LIMIT,
    }),
    listRecentDocuments(database, member, DOCUMENT_LIMIT),
    listPendingBallots(database, member),
  ]);
  const recentSince = addSecondsToInstant(now, -RECENT_DOCUMENT_AGE_SECONDS);
  const documents = latestDocuments.filter((document) => document.createdAt >= recentSince);
  const unreadNotices = filterNotices(unreadLetters);
  return {
    today,
    balances,
    unreadLetters,
    unreadNotices,
    ownViolations,
    announcements,
    openRequests,
    openApplications,
    events,
    documents,
    pendingBallots,
  };
}
