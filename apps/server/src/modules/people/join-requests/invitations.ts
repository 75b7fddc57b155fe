import { randomUUID } from 'node:crypto';
import {
  formatInviteCode,
  getAppLinkPath,
  type Community,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
  type ResidentType,
} from '@hoa/contract';
import { uniq, uniqBy } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { enqueueDeliveries, listRecipients, type IdentifiedNotification } from '../../platform/notifications';
import { countInvitedEmails, getCommunity, markResidentsInvited } from '../communities';
import { APP_USES } from './notifications';

function buildInvitation(
  { id, name, inviteCode }: Community,
  { residentIds, residentType }: { residentIds: string[]; residentType: ResidentType },
  publicUrl: string,
): IdentifiedNotification {
  return {
    id: randomUUID(),
    communityId: id,
    kind: 'invitation',
    refId: id,
    audience: { type: 'residents', residentIds },
    email: {
      subject: `Join ${name} on HOA Board`,
      heading: "You're invited",
      highlight: formatInviteCode(inviteCode),
      paragraphs: [
        `Your board uses the HOA Board app. In it you can ${APP_USES[residentType]}.`,
        'Install the app, sign up with this e-mail address and enter the invite code above.',
      ],
      action: {
        label: 'Join in the app',
        url: publicUrl + getAppLinkPath({ type: 'join', inviteCode }),
      },
    },
  };
}

/** Invites those of `residentIds`, or of all residents when it is undefined, who have an address and have not joined. */
export async function inviteResidents(
  transaction: Transaction,
  context: Context,
  member: Member,
  { invitationId, residentIds }: { invitationId: string; residentIds: string[] | undefined },
): Promise<void> {
  const residents = await markResidentsInvited(transaction, member, invitationId, residentIds);
  const recipients = uniqBy(residents, (resident) => resident.email);
  const community = await getCommunity(transaction, member.communityId);
  const invitations = uniq(recipients.map(({ residentType }) => residentType)).map((residentType) => {
    const residentIds = recipients
      .filter((resident) => resident.residentType === residentType)
      .map(({ id }) => id);
    return buildInvitation(community, { residentIds, residentType }, context.settings.publicUrl);
  });
  // The deliveries are recorded at once, because an invited resident without one counts as reached.
  for (const invitation of invitations) {
    await enqueueDeliveries(transaction, context, invitation, await listRecipients(transaction, invitation));
  }
}

/** Counts e-mails: residents who share an address get one. */
export function sendInvitations(
  context: Context,
  member: Member,
  { id: invitationId = randomUUID(), residentIds }: EndpointRequest<typeof endpoints.sendInvitations>,
): Promise<EndpointResponse<typeof endpoints.sendInvitations>> {
  return context.database.transaction().execute(async (transaction) => {
    await inviteResidents(transaction, context, member, { invitationId, residentIds });
    return countInvitedEmails(transaction, member.communityId, invitationId);
  });
}
