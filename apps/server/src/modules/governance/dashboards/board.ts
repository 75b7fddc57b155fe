import type { BoardDashboard, OverdueOwnership } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listMonthlyCollections } from '../../money/ledger';
import { findHeldEmailSummary } from '../../platform/notifications';
import { listViolationsAwaitingAction } from '../../property/violations';
import { findLatestReport, getOpenRecords, type OpenRecords } from '../daily-reports';
import { getOwnSections } from './own-sections';
import { getSetupState } from './setup';

const CHART_MONTH_COUNT = 6;
const OVERDUE_OWNERSHIP_LIMIT = 5;
const REPORT_ITEM_LIMIT = 3;
const VIOLATION_LIMIT = 3;
const NOTICE_LIMIT = 3;

type RecordSections = Pick<
  BoardDashboard,
  | 'overdue'
  | 'violationsAwaitingAction'
  | 'noticesToMail'
  | 'openRequestCounts'
  | 'openApplicationCount'
  | 'joinRequestCount'
>;

function summarizeOverdueOwnerships(ownerships: OverdueOwnership[]): BoardDashboard['overdue'] {
  return {
    accountCount: ownerships.length,
    overdueCents: sumBy(ownerships, ({ overdueCents }) => overdueCents),
    accounts: ownerships.slice(0, OVERDUE_OWNERSHIP_LIMIT),
  };
}

async function getRecordSections(
  database: Database,
  member: Member,
  openRecords: Promise<OpenRecords>,
): Promise<RecordSections> {
  const { violations, overdueOwnerships, requests, applications, notices, joinRequests } = await openRecords;
  return {
    overdue: summarizeOverdueOwnerships(overdueOwnerships),
    violationsAwaitingAction: await listViolationsAwaitingAction(
      database,
      member,
      VIOLATION_LIMIT,
      violations,
    ),
    noticesToMail: { count: notices.length, items: notices.slice(0, NOTICE_LIMIT) },
    openRequestCounts: {
      submitted: requests.filter(({ status }) => status === 'submitted').length,
      inProgress: requests.filter(({ status }) => status === 'in_progress').length,
    },
    openApplicationCount: applications.length,
    joinRequestCount: joinRequests.length,
  };
}

export async function getBoardDashboard(context: Context, member: Member): Promise<BoardDashboard> {
  const { database } = context;
  const { communityId, today } = member;
  // The report and the sections below it share these queries.
  const openRecords = getOpenRecords(database, member);
  const [dailyReport, recordSections, ownSections, setupState, collections, heldEmails] = await Promise.all([
    findLatestReport(database, member, REPORT_ITEM_LIMIT, openRecords),
    getRecordSections(database, member, openRecords),
    getOwnSections(database, member),
    getSetupState(context, member),
    listMonthlyCollections(database, member, CHART_MONTH_COUNT),
    findHeldEmailSummary(context, communityId),
  ]);
  return { ...recordSections, ...ownSections, ...setupState, today, dailyReport, collections, heldEmails };
}
