// A fine or a late fee that the board adds by hand follows the same limits as one that the app adds.

import {
  formatCentsCompact,
  getStateLimits,
  limitLateFeeCents,
  type CalendarDate,
  type Community,
} from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { ConflictError, ValidationError } from '../../../errors';
import { assertFineWithinLimit } from '../../people/communities';
import { activePlanTerms, listOpenCharges, selectIsOnHold, type NewCharge } from '../ledger';
import { getFutureDues } from './changes/queries';

/** A fine that is already due records an earlier decision, so only a new one needs the state's hearing. */
export function assertManualFineAllowed(community: Community, charge: NewCharge, today: CalendarDate): void {
  assertFineWithinLimit(community, charge.amountCents, 'amountCents');
  const { hearing } = getStateLimits(community);
  if (hearing?.isRequired && charge.dueDate > today) {
    throw new ConflictError(
      'hearing_required',
      `A new fine needs a hearing in your state (${hearing.citation}). Log a violation instead.`,
      'type',
    );
  }
}

async function assertLateFeesNotSuspended(database: Database, ownershipId: string): Promise<void> {
  const { isOnHold, plan } = await database
    .selectFrom('ownerships')
    .select([selectIsOnHold('ownerships.id').as('isOnHold'), activePlanTerms.as('plan')])
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  if (isOnHold || plan !== null) {
    const message = `This account is on ${isOnHold ? 'hold' : 'a payment plan'}, so it gets no late fees.`;
    throw new ConflictError('late_fees_suspended', message, 'type');
  }
}

/** The fee names no charge, so its limit is that of the unit's dues, or of a larger unpaid dues or assessment charge. */
export async function assertManualLateFeeAllowed(
  database: Database,
  community: Community,
  { unitId, ownershipId, amountCents }: NewCharge,
  today: CalendarDate,
): Promise<void> {
  await assertLateFeesNotSuspended(database, ownershipId);
  const limit = getStateLimits(community).late_fee;
  if (limit === undefined) {
    return;
  }
  const { duesCents } = await getFutureDues(database, community.id, unitId, today);
  const chargeAmountsCents = (await listOpenCharges(database, [ownershipId]))
    .filter(({ type, dueDate }) => (type === 'dues' || type === 'special_assessment') && dueDate < today)
    .map((charge) => charge.amountCents);
  const maxCents = limitLateFeeCents(limit, amountCents, {
    amountCents: Math.max(duesCents, ...chargeAmountsCents),
  });
  if (amountCents > maxCents) {
    throw new ValidationError({
      amountCents: `This late fee can be at most ${formatCentsCompact(maxCents)} in your state (${limit.citation}).`,
    });
  }
}
