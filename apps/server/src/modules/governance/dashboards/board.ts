import type { BoardDashboard } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { getOverdueTotals, listMonthlyCollections, listOverdueOwnerships } from '../../money/ledger';
import { countJoinRequests } from '../../people/join-requests';
import { listUnreadLetters } from '../../platform/letters';
import { findHeldEmailSummary } from '../../platform/notifications';
import { listOwnOpenApplications } from '../../property/applications';
import { countOpenRequests } from '../../property/requests';
import {
  filterNotices,
  listActiveViolations,
  listNoticesToMail,
  listOwnViolations,
  listViolationsAwaitingAction,
  type ActiveViolation,
} from '../../property/violations';
import { findLatestReport } from '../daily-reports';
import { listPendingBallots } from '../elections';
import { listOwnBalances } from './own-balances';
import { getSetupState } from './setup';

const CHART_MONTH_COUNT = 6;
const OVERDUE_OWNERSHIP_LIMIT = 5;
const REPORT_ITEM_LIMIT = 3;
const VIOLATION_LIMIT = 3;
const NOTICE_LIMIT = 3;

async function getLedgerSections(
  database: Database,
  member: Member,
): Promise<Pick<BoardDashboard, 'collections' | 'overdue' | 'balances'>> {
  const [collections, totals, ownerships, balances] = await Promise.all([
    listMonthlyCollections(database, member, CHART_MONTH_COUNT),
    getOverdueTotals(database, member),
    listOverdueOwnerships(database, member, { limit: OVERDUE_OWNERSHIP_LIMIT }),
    listOwnBalances(database, member),
  ]);
  return { collections, overdue: { ...totals, accounts: ownerships }, balances };
}

async function getViolationSections(
  database: Database,
  member: Member,
  activeViolations: Promise<ActiveViolation[]>,
): Promise<
  Pick<
    BoardDashboard,
    'violationsAwaitingAction' | 'noticesToMail' | 'unreadLetters' | 'unreadNotices' | 'ownViolations'
  >
> {
  const [ownViolations, violationsAwaitingAction, notices, unreadLetters] = await Promise.all([
    listOwnViolations(database, member),
    listViolationsAwaitingAction(database, member, VIOLATION_LIMIT, activeViolations),
    listNoticesToMail(database, member),
    listUnreadLetters(database, member),
  ]);
  return {
    ownViolations,
    violationsAwaitingAction,
    noticesToMail: { count: notices.length, items: notices.slice(0, NOTICE_LIMIT) },
    unreadLetters,
    unreadNotices: filterNotices(unreadLetters),
  };
}

export async function getBoardDashboard(context: Context, member: Member): Promise<BoardDashboard> {
  const { database } = context;
  const { communityId, today } = member;
  // The report and the list share this query.
  const activeViolations = listActiveViolations(database, member);
  const [
    dailyReport,
    ledgerSections,
    setupState,
    violationSections,
    openApplications,
    openRequestCounts,
    joinRequestCount,
    heldEmails,
    pendingBallots,
  ] = await Promise.all([
    findLatestReport(database, member, REPORT_ITEM_LIMIT, activeViolations),
    getLedgerSections(database, member),
    getSetupState(context, member),
    getViolationSections(database, member, activeViolations),
    listOwnOpenApplications(database, member),
    countOpenRequests(database, { communityId }),
    countJoinRequests(database, communityId),
    findHeldEmailSummary(context, communityId),
    listPendingBallots(database, member),
  ]);
  return {
    ...ledgerSections,
    ...setupState,
    ...violationSections,
    today,
    dailyReport,
    openApplications,
    openRequestCounts,
    joinRequestCount,
    heldEmails,
    pendingBallots,
  };
}
