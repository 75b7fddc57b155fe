import type { ResidentDashboard } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { listOwnBalances } from './own-balances';

/** Shows the caller's first unit unless `unitId` is another of their own. */
export async function getResidentDashboard(
  database: Database,
  member: Member,
  unitId: string | undefined,
): Promise<ResidentDashboard> {
  const balances = await listOwnBalances(database, member);
  return {
    today: member.today,
    balance: balances.find((balance) => balance.unitId === unitId) ?? balances[0] ?? null,
  };
}
