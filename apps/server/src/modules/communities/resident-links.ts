import { normalizeText, type Instant } from '@hoa/contract';
import { sql } from 'kysely';
import type { Member } from '../../context';
import type { Transaction } from '../../db/connection';
import { getUser } from '../auth';

type MemberIdentity = Pick<Member, 'communityId' | 'userId' | 'membershipId'>;

/**
 * Gives a membership access to `ownershipId` through the unlinked resident rows that have the user's e-mail
 * address, or through a new row with the user's name. The caller decides whether the user is entitled to it.
 */
export async function linkMemberToOwnership(
  transaction: Transaction,
  { communityId, userId, membershipId }: MemberIdentity,
  ownershipId: string,
): Promise<void> {
  const { name, email } = await getUser(transaction, userId);
  const linkedResidents = await transaction
    .updateTable('residents')
    .set({ membershipId, removedAt: null })
    .where('ownershipId', '=', ownershipId)
    .where((builder) =>
      builder.or([
        builder('membershipId', '=', membershipId),
        builder('membershipId', 'is', null).and('email', '=', email),
      ]),
    )
    .returning('id')
    .execute();
  if (linkedResidents.length === 0) {
    await transaction
      .insertInto('residents')
      .values({ communityId, ownershipId, membershipId, name, email })
      .execute();
  }
}

/** For a link that the board makes. It also takes an unlinked row with the user's name, to list nobody twice. */
export async function linkApprovedMember(
  transaction: Transaction,
  identity: MemberIdentity,
  ownershipId: string,
): Promise<void> {
  const { name, email } = await getUser(transaction, identity.userId);
  await transaction
    .updateTable('residents')
    .set({ membershipId: identity.membershipId, email: sql`coalesce(email, ${email})` })
    .where('ownershipId', '=', ownershipId)
    .where('membershipId', 'is', null)
    .where('normalizedName', '=', normalizeText(name))
    .execute();
  await linkMemberToOwnership(transaction, identity, ownershipId);
}

/** The rows stay on the roster, and `removedAt` stops their e-mails. */
export async function unlinkResidents(
  transaction: Transaction,
  membershipId: string,
  now: Instant,
): Promise<void> {
  await transaction
    .updateTable('residents')
    .set({ membershipId: null, removedAt: now })
    .where('membershipId', '=', membershipId)
    .execute();
}
