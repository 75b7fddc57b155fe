import type { UnreachableReason } from '@hoa/contract';
import { groupBy } from 'es-toolkit';
import type { Recipient } from './recipients';

/** Returns those of `ownershipIds` on which none of `recipients` gets a push or an e-mail, each with the reason. */
export function findUnreachableOwnerships(
  recipients: Recipient[],
  ownershipIds: string[],
): Map<string, UnreachableReason> {
  const recipientsByOwnership = groupBy(recipients, (recipient) => recipient.ownershipId ?? '');
  const reasons = new Map<string, UnreachableReason>();
  for (const ownershipId of ownershipIds) {
    const residents = recipientsByOwnership[ownershipId] ?? [];
    if (residents.every(({ email, deviceTokenIds }) => email === null && deviceTokenIds.length === 0)) {
      reasons.set(
        ownershipId,
        residents.some(({ hasAddress }) => hasAddress) ? 'unsubscribed' : 'no_address',
      );
    }
  }
  return reasons;
}
