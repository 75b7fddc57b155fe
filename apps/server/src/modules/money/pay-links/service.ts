import { addCalendarDays, formatUnitName, type PayLink } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { acceptsOnlinePayments, getOwnership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { createLinkUrl, LINK_LIFETIME_DAYS, revokeLinks } from '../../platform/links';

interface OwnershipKey {
  unitId: string;
  ownershipId?: string;
}

export async function getPayLink(context: Context, member: Member, key: OwnershipKey): Promise<PayLink> {
  const { ownershipId, unitLabel } = await getOwnership(context.database, member, key);
  return {
    unitLabel,
    payUrl: await createLinkUrl(context.database, context, { purpose: 'pay', ownershipId }),
    lastValidDate: addCalendarDays(member.today, LINK_LIFETIME_DAYS - 1),
    acceptsOnlinePayments: await acceptsOnlinePayments(context, member.communityId),
  };
}

export async function resetLinks(context: Context, member: Member, key: OwnershipKey): Promise<PayLink> {
  await context.database.transaction().execute(async (transaction) => {
    const { ownershipId, unitLabel } = await getOwnership(transaction, member, key);
    await revokeLinks(transaction, member, ownershipId);
    await recordAuditEvent(
      transaction,
      member,
      'members',
      `Reset the links of ${formatUnitName(unitLabel)}`,
      { type: 'ledger', id: ownershipId },
    );
  });
  return getPayLink(context, member, key);
}
