import { normalizeInviteCode, type Invite } from '@hoa/contract';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import { limitAttempts, limitAttemptsByAddress } from '../auth';

const INVITE_ATTEMPTS_PER_USER = 20;
const UNKNOWN_CODE_MESSAGE = "That code doesn't match a community. Check it with your board.";

export interface InviteAttempt {
  inviteCode: string;
  userId: string;
  ipAddress: string;
}

export async function getInvitingCommunity(
  context: Context,
  { inviteCode, userId, ipAddress }: InviteAttempt,
): Promise<{ id: string; name: string }> {
  await limitAttemptsByAddress(context, 'invite', ipAddress);
  await limitAttempts(context, `invite:${userId}`, INVITE_ATTEMPTS_PER_USER);
  return context.database
    .selectFrom('communities')
    .select(['id', 'name'])
    .where('inviteCode', '=', normalizeInviteCode(inviteCode))
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () =>
        new HttpError(404, 'unknown_invite_code', UNKNOWN_CODE_MESSAGE, { inviteCode: UNKNOWN_CODE_MESSAGE }),
    );
}

export async function getInvite(context: Context, attempt: InviteAttempt): Promise<Invite> {
  const community = await getInvitingCommunity(context, attempt);
  const units = await context.database
    .selectFrom('units')
    .select(['id', 'label'])
    .where('communityId', '=', community.id)
    .where('archivedOn', 'is', null)
    .orderBy('label')
    .execute();
  return { communityName: community.name, units };
}
