import { addSecondsToInstant, canViewOwnerRecords, type ResidentDashboard } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listOwnOpenRequests } from '../../property/requests';
import { listDashboardAnnouncements } from '../announcements';
import { listRecentDocuments } from '../documents';
import { listUpcomingEvents } from '../events';
import { getOwnSections } from './own-sections';

const REQUEST_LIMIT = 10;
const EVENT_LIMIT = 3;
const DOCUMENT_LIMIT = 3;
const RECENT_DOCUMENT_AGE_SECONDS = 90 * 24 * 60 * 60;

/** Covers all of the caller's own units, so that switching among them needs no request. */
export async function getResidentDashboard(database: Database, member: Member): Promise<ResidentDashboard> {
  const { now, today } = member;
  const [ownSections, announcements, openRequests, events, latestDocuments] = await Promise.all([
    getOwnSections(database, member),
    listDashboardAnnouncements(database, member),
    listOwnOpenRequests(database, member, REQUEST_LIMIT),
    listUpcomingEvents(database, member, {
      status: 'scheduled',
      shouldIncludeCanceled: true,
      shouldExcludeOwnerOnly: !canViewOwnerRecords(member),
      limit: EVENT_LIMIT,
    }),
    listRecentDocuments(database, member, DOCUMENT_LIMIT),
  ]);
  const recentSince = addSecondsToInstant(now, -RECENT_DOCUMENT_AGE_SECONDS);
  const documents = latestDocuments.filter((document) => document.createdAt >= recentSince);
  return { ...ownSections, today, announcements, openRequests, events, documents };
}
