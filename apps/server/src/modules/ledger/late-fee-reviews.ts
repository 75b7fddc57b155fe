// When the late fee of a dues charge is next decided. The caller of each write must hold the ownership's lock.

import { getLateFeeDate, type CalendarDate } from '@hoa/contract';
import type { Actor } from '../../context';
import type { Transaction } from '../../db/connection';
import { getCommunity } from '../communities';

/**
 * Gives the dues `chargeId` a whole grace period from `startDate`, unless theirs already ends later.
 * The next `applyLateFees`, or the late-fee job, removes a fee that they no longer earn.
 */
export async function restartGracePeriod(
  transaction: Transaction,
  actor: Actor,
  { chargeId, startDate }: { chargeId: string; startDate: CalendarDate },
): Promise<void> {
  const { gracePeriodDays } = await getCommunity(transaction, actor.communityId);
  const lateFeeDate = getLateFeeDate(startDate, gracePeriodDays);
  await transaction
    .updateTable('ledgerEntries')
    .set({ lateFeeDate, lateFeeReviewOn: actor.today })
    .where('communityId', '=', actor.communityId)
    .where('id', '=', chargeId)
    .where('lateFeeDate', '<', lateFeeDate)
    .execute();
}
