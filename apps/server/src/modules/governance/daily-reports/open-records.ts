import {
  addCalendarDays,
  LIMITS,
  type ApplicationSummary,
  type JoinRequest,
  type NoticeSummary,
  type OverdueOwnership,
  type RequestSummary,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { selectExists } from '../../../db/expressions';
import { listOverdueOwnerships } from '../../money/ledger';
import { listJoinRequests } from '../../people/join-requests';
import { selectNeedsMailing } from '../../platform/letters';
import { isOpenApplication, listOpenApplications } from '../../property/applications';
import { listOpenRequests } from '../../property/requests';
import {
  isAwaitingCure,
  listActiveViolations,
  listNoticesToMail,
  type ActiveViolation,
} from '../../property/violations';
import { selectIsAwaitingResult } from '../elections';

/** A flag is false only when its feature has nothing to report, so that its queries can be skipped. */
interface FeatureUsage {
  hasViolations: boolean;
  hasApplications: boolean;
  hasLettersToMail: boolean;
  hasJoinRequests: boolean;
  hasAccounting: boolean;
  hasDeadlines: boolean;
  hasVoting: boolean;
}

/** What both the daily report and the board dashboard are built from. */
export interface OpenRecords {
  usage: FeatureUsage;
  violations: ActiveViolation[];
  overdueOwnerships: OverdueOwnership[];
  requests: RequestSummary[];
  applications: ApplicationSummary[];
  notices: NoticeSummary[];
  joinRequests: JoinRequest[];
}

function getFeatureUsage(database: Database, { communityId, now, today }: Actor): Promise<FeatureUsage> {
  const isInCommunity = sql`community_id = ${communityId}`;
  // Midnight of the previous day in UTC precedes the start of `today` in every time zone.
  const isUpcomingOwnerMeeting = sql`type <> 'board' and date >= ${addCalendarDays(today, -1)}`;
  return database
    .selectNoFrom([
      selectExists(sql`violations where ${isInCommunity} and ${isAwaitingCure}`).as('hasViolations'),
      selectExists(sql`applications where ${isInCommunity} and ${isOpenApplication}`).as('hasApplications'),
      selectExists(sql`letters where ${isInCommunity} and ${selectNeedsMailing(today)}`).as(
        'hasLettersToMail',
      ),
      selectExists(sql`join_requests where ${isInCommunity}`).as('hasJoinRequests'),
      selectExists(sql`accounting_setups where ${isInCommunity}`).as('hasAccounting'),
      selectExists(sql`deadlines where ${isInCommunity}`).as('hasDeadlines'),
      sql<boolean>`
        exists (select from meetings where ${isInCommunity} and ${isUpcomingOwnerMeeting})
        or exists (select from elections where ${isInCommunity} and ${selectIsAwaitingResult(now)})
      `.as('hasVoting'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getOpenRecords(database: Database, actor: Actor): Promise<OpenRecords> {
  const { communityId } = actor;
  const usage = await getFeatureUsage(database, actor);
  const [violations, overdueOwnerships, requests, applications, notices, joinRequestPage] = await Promise.all(
    [
      usage.hasViolations ? listActiveViolations(database, actor) : [],
      listOverdueOwnerships(database, actor),
      listOpenRequests(database, communityId),
      usage.hasApplications ? listOpenApplications(database, actor) : [],
      usage.hasLettersToMail ? listNoticesToMail(database, actor) : [],
      usage.hasJoinRequests ? listJoinRequests(database, communityId, { limit: LIMITS.unitCount }) : null,
    ],
  );
  return {
    usage,
    violations,
    overdueOwnerships,
    requests,
    applications,
    notices,
    joinRequests: joinRequestPage?.items ?? [],
  };
}
