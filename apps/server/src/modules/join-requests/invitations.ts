import { randomUUID } from 'node:crypto';
import {
  formatInviteCode,
  getAppLinkPath,
  type Community,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import { uniqBy } from 'es-toolkit';
import type { Context, Member } from '../../context';
import { countInvitedEmails, getCommunity, markResidentsInvited } from '../communities';
import { enqueueNotification, type Notification } from '../notifications';

function buildInvitation(
  { id, name, inviteCode }: Community,
  residentIds: string[],
  publicUrl: string,
): Notification {
  return {
    communityId: id,
    kind: 'invitation',
    refId: id,
    audience: { type: 'residents', residentIds },
    email: {
      subject: `Join ${name} on HOA Board`,
      heading: "You're invited",
      highlight: formatInviteCode(inviteCode),
      paragraphs: [
        'Your board uses the HOA Board app. In it you can see your balance, pay dues, report problems and read community news.',
        'Install the app, sign up with this e-mail address and enter the invite code above.',
      ],
      action: {
        label: 'Join in the app',
        url: publicUrl + getAppLinkPath({ type: 'join', inviteCode }),
      },
    },
  };
}

/** Returns the number of e-mails: residents who share an address get one. */
export function sendInvitations(
  { database, jobQueue, settings }: Context,
  member: Member,
  { id: invitationId = randomUUID(), residentIds }: EndpointRequest<typeof endpoints.sendInvitations>,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const residents = await markResidentsInvited(transaction, member, invitationId, residentIds);
    const recipientIds = uniqBy(residents, (resident) => resident.email).map((resident) => resident.id);
    if (recipientIds.length > 0) {
      const community = await getCommunity(transaction, member.communityId);
      const invitation = buildInvitation(community, recipientIds, settings.publicUrl);
      await enqueueNotification(transaction, jobQueue, invitation);
    }
    return countInvitedEmails(transaction, member.communityId, invitationId);
  });
}
