import {
  getAmountDue,
  getPaymentAmountError,
  listDueItems,
  sumOutstandingCents,
  type Checkout,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError, ValidationError } from '../../../errors';
import { acceptsOnlinePayments, getOwnership } from '../../people/communities';
import { findBilledDues, getManualLedger, getPayableLedger } from '../billed-dues';
import { listOpenCharges, selectBalanceCents } from '../ledger';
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
    .select(selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'))
    .where('ownerships.id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  const ledger = await getManualLedger(database, ownershipId);
  const { paymentPlan, bankruptcyDate = null } = ledger;
  return {
    ...details,
    amountDue: getAmountDue(ledger, member.today),
    planItems: paymentPlan && bankruptcyDate === null ? listDueItems(ledger, member.today) : null,
    bankruptcyDate,
    today: member.today,
    unitLabel,
    charges: await listOpenCharges(database, [ownershipId]),
    billedDues: await findBilledDues(database, ownershipId),
    acceptsOnlinePayments: await acceptsOnlinePayments(context, member.communityId),
  };
}

/** Returns the amount to charge for `request`, and throws when the ledger does not allow it. */
export async function getPaymentCents(
  database: Database,
  ownershipId: string,
  request: Pick<PaymentRequest, 'chargeIds' | 'amountCents'>,
): Promise<number> {
  const { charges: openCharges } = await getPayableLedger(database, ownershipId);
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

/** A payment of the whole open total selects every charge, so that it also pays those that are not due yet. */
export async function listSelectedChargeIds(
  database: Database,
  ownershipId: string,
  { chargeIds, amountCents }: { chargeIds: string[]; amountCents: number },
): Promise<string[]> {
  const { charges: openCharges } = await getPayableLedger(database, ownershipId);
  return amountCents >= sumOutstandingCents(openCharges) ? openCharges.map((charge) => charge.id) : chargeIds;
}
