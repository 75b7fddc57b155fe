import { formatInviteCode, getAppLinkPath } from '@hoa/contract';
import { uniqBy } from 'es-toolkit';
import type { Context, Member } from '../../context';
import { getCommunity, markResidentsInvited } from '../communities';
import { enqueueNotification } from '../notifications';

/** Returns the number of e-mails: residents who share an address get one. */
export function sendInvitations(
  { database, jobQueue, settings }: Context,
  member: Member,
  residentIds: string[] | undefined,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const { id, name, inviteCode } = await getCommunity(transaction, member.communityId);
    const residents = await markResidentsInvited(transaction, member, residentIds);
    const recipients = uniqBy(residents, (resident) => resident.email);
    if (recipients.length === 0) {
      return 0;
    }
    await enqueueNotification(transaction, jobQueue, {
      communityId: id,
      kind: 'invitation',
      refId: id,
      audience: { type: 'residents', residentIds: recipients.map((resident) => resident.id) },
      email: {
        subject: `Join ${name} on HOA Board`,
        heading: `Your invite code for ${name}`,
        highlight: formatInviteCode(inviteCode),
        paragraphs: [
          'Your board uses the HOA Board app. In it you can see your balance, pay dues, report problems and read community news.',
          'Install the app, sign up with this e-mail address and enter the code.',
        ],
        action: {
          label: 'Join in the app',
          url: settings.publicUrl + getAppLinkPath({ type: 'join', inviteCode }),
        },
      },
    });
    return recipients.length;
  });
}
