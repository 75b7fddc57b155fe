import {
  getPaymentAmountError,
  sumOutstandingCents,
  type Checkout,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import { ConflictError, ValidationError } from '../../errors';
import { getOwnership } from '../communities';
import { listOpenCharges } from '../ledger';
import { acceptsOnlinePayments } from './accounts';
import { selectProcessingPaymentCents } from './attempts';

export type PaymentRequest = EndpointRequest<typeof endpoints.createPayment>;

export async function getCheckout(context: Context, member: Member, unitId: string): Promise<Checkout> {
  const { database } = context;
  const { ownershipId, unitLabel } = await getOwnership(database, member, { unitId });
  const details = await database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['checkInstructions', 'mailingAddress'])
    .select(selectProcessingPaymentCents('ownerships.id').as('processingCents'))
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  return {
    ...details,
    today: member.today,
    unitLabel,
    charges: await listOpenCharges(database, [ownershipId]),
    acceptsOnlinePayments: await acceptsOnlinePayments(context, member.communityId),
  };
}

/** Returns the amount to charge for `request`, and throws when the ledger does not allow it. */
export async function getPaymentCents(
  database: Database,
  ownershipId: string,
  request: Pick<PaymentRequest, 'chargeIds' | 'amountCents'>,
): Promise<number> {
  const openCharges = await listOpenCharges(database, [ownershipId]);
  const selectedIds = new Set(request.chargeIds);
  const selectedCharges = openCharges.filter(({ id }) => selectedIds.size === 0 || selectedIds.has(id));
  if (openCharges.length === 0 || selectedCharges.length < selectedIds.size) {
    throw new ConflictError('charges_changed', 'These charges were already paid or have changed.');
  }
  const amountCents = request.amountCents ?? sumOutstandingCents(selectedCharges);
  const amountError = getPaymentAmountError(amountCents, sumOutstandingCents(openCharges));
  if (amountError !== null) {
    throw new ValidationError({ amountCents: amountError });
  }
  return amountCents;
}
