import {
  endpoints,
  formatUnitName,
  isSameText,
  VOTING_CHANNEL_PHRASES,
  type CalendarDate,
  type EndpointRequest,
  type VotingChannel,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { ConflictError, NotFoundError } from '../../../errors';
import {
  checkInHolder,
  getOwnVoter,
  getUnpublishedMeeting,
  getVoter,
  isMeetingUpcoming,
  listMeetingDetails,
  lockMeetingRoll,
  notifyVoters,
  recordRollEvent,
  transferSoldVoters,
  type Roll,
  type RollScope,
  type StoredVoter,
} from '../voter-rolls';

const PROXIES_OFF_MESSAGE = "Your state doesn't allow proxies.";

interface ProxyKey {
  meetingId: string;
  unitId: string;
}

/** Runs `applyChange` in a transaction that holds the lock of the meeting's roll. */
function changeProxies(
  { database, jobQueue }: Context,
  member: Member,
  meetingId: string,
  applyChange: (scope: RollScope) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockMeetingRoll(transaction, jobQueue, member, meetingId);
    if (scope === undefined) {
      throw new NotFoundError();
    }
    await applyChange(scope);
  });
}

/** Returns why an owner can neither give nor revoke the proxy of `voter`, or null when they can. */
export function findProxyRefusal(
  { meeting, allowsProxies }: Roll,
  voter: StoredVoter,
  today: CalendarDate,
): string | null {
  if (!allowsProxies) {
    return PROXIES_OFF_MESSAGE;
  }
  if (meeting === null || !isMeetingUpcoming(meeting, today)) {
    return 'This meeting is over.';
  }
  if (voter.isCheckedIn) {
    return 'This home is checked in at the meeting, so it has no proxy.';
  }
  const isUsed = voter.presence === 'proxy' || voter.votes.some(({ isByProxy }) => isByProxy);
  return isUsed ? "This proxy has been used at the meeting, so it can't be revoked here." : null;
}

function assertOwnerCanChangeProxy({ roll, actor }: RollScope, voter: StoredVoter): void {
  const refusalMessage = findProxyRefusal(roll, voter, actor.today);
  if (refusalMessage !== null) {
    throw new ConflictError('proxy_unavailable', refusalMessage);
  }
}

function notifyOwners(scope: RollScope, voter: StoredVoter, heading: string, text: string): Promise<void> {
  const meeting = getUnpublishedMeeting(scope.roll);
  return notifyVoters(scope, [voter], {
    kind: 'meeting',
    refId: meeting.id,
    title: meeting.title,
    heading,
    paragraphs: [text, 'If nobody in your home asked for this, tell your board.'],
    details: listMeetingDetails(meeting, scope.roll.timeZone),
  });
}

async function insertProxy(
  scope: RollScope,
  voter: StoredVoter,
  holderName: string,
  channel: VotingChannel,
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = scope.actor;
  if (voter.proxy !== null) {
    const message = `${formatUnitName(voter.unitLabel)} already named ${voter.proxy.holderName}. Revoke that proxy first.`;
    throw new ConflictError('proxy_exists', message);
  }
  await scope.transaction
    .insertInto('proxies')
    .values({ communityId, voterId: voter.id, holderName, channel, createdBy, createdAt })
    .execute();
  const text = `${holderName} was named ${VOTING_CHANNEL_PHRASES[channel]} to stand in for your home at this meeting.`;
  await notifyOwners(scope, voter, 'Your home has a proxy', text);
}

async function deleteProxy(scope: RollScope, voter: StoredVoter, holderName: string): Promise<void> {
  await scope.transaction.deleteFrom('proxies').where('voterId', '=', voter.id).execute();
  const text = `${holderName} no longer stands in for your home at this meeting.`;
  await notifyOwners(scope, voter, 'Your proxy was revoked', text);
}

function hasHolder({ proxy }: StoredVoter, holderName: string): boolean {
  return proxy !== null && isSameText(proxy.holderName, holderName);
}

/** The caller has checked that it acts for an owner of `voter`. */
export async function createOwnerProxy(
  scope: RollScope,
  voter: StoredVoter,
  holderName: string,
  channel: 'app' | 'link',
): Promise<void> {
  if (!hasHolder(voter, holderName)) {
    assertOwnerCanChangeProxy(scope, voter);
    await insertProxy(scope, voter, holderName, channel);
  }
}

/** The caller has checked that it acts for an owner of `voter`. */
export async function revokeOwnerProxy(scope: RollScope, voter: StoredVoter): Promise<void> {
  if (voter.proxy !== null) {
    assertOwnerCanChangeProxy(scope, voter);
    await deleteProxy(scope, voter, voter.proxy.holderName);
  }
}

export function createProxy(
  context: Context,
  member: Member,
  meetingId: string,
  { unitId, holderName }: EndpointRequest<typeof endpoints.createProxy>,
): Promise<void> {
  return changeProxies(context, member, meetingId, async (scope) => {
    await createOwnerProxy(
      scope,
      await getOwnVoter(scope.transaction, scope.roll, member, unitId),
      holderName,
      'app',
    );
  });
}

export function revokeProxy(
  context: Context,
  member: Member,
  { meetingId, unitId }: ProxyKey,
): Promise<void> {
  return changeProxies(context, member, meetingId, async (scope) => {
    await revokeOwnerProxy(scope, await getOwnVoter(scope.transaction, scope.roll, member, unitId));
  });
}

export function recordPaperProxy(
  context: Context,
  member: Member,
  meetingId: string,
  { unitId, holderName, isHolderCheckedIn }: EndpointRequest<typeof endpoints.recordPaperProxy>,
): Promise<void> {
  return changeProxies(context, member, meetingId, async (scope) => {
    const voter = await getVoter(scope.transaction, scope.roll, unitId);
    const unitName = formatUnitName(voter.unitLabel);
    if (!scope.roll.allowsProxies) {
      throw new ConflictError('proxy_unavailable', PROXIES_OFF_MESSAGE);
    }
    if (voter.isCheckedIn) {
      throw new ConflictError('proxy_unavailable', `${unitName} is checked in, so it needs no proxy.`);
    }
    if (!hasHolder(voter, holderName)) {
      await insertProxy(scope, voter, holderName, 'paper');
      await recordRollEvent(scope, `Entered a paper proxy for ${unitName}`);
    }
    if (isHolderCheckedIn) {
      await checkInHolder(scope, holderName);
    }
  });
}

export function removeProxy(
  context: Context,
  member: Member,
  { meetingId, unitId }: ProxyKey,
): Promise<void> {
  return changeProxies(context, member, meetingId, async (scope) => {
    const voter = await getVoter(scope.transaction, scope.roll, unitId);
    if (voter.proxy === null) {
      return;
    }
    if (voter.votes.some(({ isByProxy }) => isByProxy)) {
      throw new ConflictError(
        'proxy_used',
        `${voter.proxy.holderName} has voted with this proxy, so it stays.`,
      );
    }
    await deleteProxy(scope, voter, voter.proxy.holderName);
    await recordRollEvent(scope, `Revoked the proxy of ${formatUnitName(voter.unitLabel)}`);
    await transferSoldVoters(scope);
  });
}
