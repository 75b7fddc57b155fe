import type { BoardDashboard } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { getCommunity } from '../communities';
import { getOverdueTotals, listMonthlyCollections, listOverdueAccounts } from '../ledger';

const CHART_MONTH_COUNT = 6;
const OVERDUE_ACCOUNT_COUNT = 5;

export async function getBoardDashboard(database: Database, member: Member): Promise<BoardDashboard> {
  const [community, overdueTotals, accounts, collections] = await Promise.all([
    getCommunity(database, member.communityId),
    getOverdueTotals(database, member),
    listOverdueAccounts(database, member, { minDaysOverdue: 1, limit: OVERDUE_ACCOUNT_COUNT }),
    listMonthlyCollections(database, member, CHART_MONTH_COUNT),
  ]);
  return {
    today: member.today,
    inviteCode: community.inviteCode,
    overdue: { ...overdueTotals, accounts },
    collections,
  };
}
