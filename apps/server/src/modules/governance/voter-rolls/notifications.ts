import { formatInstant, formatUnitName, PROXY_EXPLANATION, type Instant } from '@hoa/contract';
import { chunk } from 'es-toolkit';
import { SLICE_LENGTH } from '../../../concurrency/slices';
import type { EmailDetail } from '../../../email/email-content';
import type { LinkTarget } from '../../platform/links';
import { enqueueNotifications, type Notification } from '../../platform/notifications';
import { isMeetingUpcoming, type Roll, type RollElection, type RollMeeting, type RollScope } from './rolls';
import { listRollVoters, type StoredVoter } from './voters';

/** It must hold no choice of a ballot, and no total. */
export interface VoterMessage {
  /** `refId` is an election's id for `ballot`, and a meeting's for `meeting`. */
  kind: 'ballot' | 'meeting';
  refId: string;
  /** The title of the election or meeting. */
  title: string;
  heading: string;
  paragraphs: string[];
  details?: EmailDetail[];
  /** Adds the unit's ballot link or proxy link, according to `kind`. */
  linkLabel?: string;
}

const PRIVATE_LINK_NOTE =
  "You need no account. The link is for your home alone, so please don't forward this e-mail.";

/** Formats `Thursday, March 18, 2027 at 7:30 PM`. */
export function formatVotingTime(instant: Instant, timeZone: string): string {
  return `${formatInstant(instant, timeZone, 'full')} at ${formatInstant(instant, timeZone, 'time')}`;
}

export function listMeetingDetails(
  { date, location }: Pick<RollMeeting, 'date' | 'location'>,
  timeZone: string,
): EmailDetail[] {
  return [
    { label: 'Date', value: formatInstant(date, timeZone, 'long') },
    { label: 'Time', value: formatInstant(date, timeZone, 'time') },
    { label: 'Where', value: location },
  ].filter(({ value }) => value !== '');
}

export function buildBallotMessage(
  election: Omit<RollElection, 'isUnclosed'>,
  timeZone: string,
): VoterMessage {
  const { id: refId, title } = election;
  const deadline = `You can vote in “${title}” until ${formatVotingTime(election.closesAt, timeZone)}.`;
  const message = { kind: 'ballot', refId, title, heading: 'Your ballot' } as const;
  return election.isPaperOnly
    ? { ...message, paragraphs: [deadline, 'This vote is on paper only.'], linkLabel: 'Print the ballot' }
    : { ...message, paragraphs: [deadline, PRIVATE_LINK_NOTE], linkLabel: 'Vote now' };
}

export function buildProxyMessage(meeting: RollMeeting, timeZone: string): VoterMessage {
  return {
    kind: 'meeting',
    refId: meeting.id,
    title: meeting.title,
    heading: "Can't come? Name a proxy",
    paragraphs: [PROXY_EXPLANATION, PRIVATE_LINK_NOTE],
    details: listMeetingDetails(meeting, timeZone),
    linkLabel: 'Name a proxy',
  };
}

function buildLinkTarget({ id, ownershipId }: StoredVoter, { kind, refId }: VoterMessage): LinkTarget {
  return { purpose: kind === 'ballot' ? 'ballot' : 'proxy', ownershipId, recordId: `${id}.${refId}` };
}

/** Goes to the addresses on the roll, so that editing the roster cannot redirect a ballot. */
export function buildVoterEmail(
  { communityId }: Roll,
  voter: StoredVoter,
  message: VoterMessage,
): Notification {
  const { kind, refId, title, heading, paragraphs, details = [], linkLabel } = message;
  const unitName = formatUnitName(voter.unitLabel);
  return {
    communityId,
    kind,
    refId,
    audience: { type: 'addresses', emails: voter.owners.flatMap(({ email }) => email ?? []) },
    email: {
      subject: `${heading}: ${title} (${unitName})`,
      heading,
      paragraphs,
      details: [{ label: 'Home', value: unitName }, { label: 'About', value: title }, ...details],
      link:
        linkLabel === undefined ? undefined : { label: linkLabel, target: buildLinkTarget(voter, message) },
      hasNoReplyTo: true,
    },
  };
}

/** Sends `message` to every owner of `voters`: one e-mail for each unit, and one push. A seller gets no link. */
export async function notifyVoters(
  { transaction, jobQueue, actor, roll }: RollScope,
  voters: StoredVoter[],
  message: VoterMessage,
): Promise<void> {
  const recipients = voters.filter(({ isSold }) => !isSold || message.linkLabel === undefined);
  const emails = recipients
    .filter(({ owners }) => owners.some(({ email }) => email !== null))
    .map((voter) => buildVoterEmail(roll, voter, message));
  const push: Notification = {
    communityId: roll.communityId,
    kind: message.kind,
    refId: message.refId,
    audience: { type: 'ownerships', ownershipIds: recipients.map(({ ownershipId }) => ownershipId) },
    excludedUserId: actor.userId,
    push: { title: message.heading, body: message.title },
  };
  for (const notifications of chunk([push, ...emails], SLICE_LENGTH)) {
    await enqueueNotifications(transaction, jobQueue, notifications);
  }
}

export async function notifyAllVoters(scope: RollScope, message: VoterMessage): Promise<void> {
  await notifyVoters(scope, await listRollVoters(scope.transaction, scope.roll), message);
}

/** Sends a new row its links to whatever is still open. */
export async function sendVoterLinks(scope: RollScope, voter: StoredVoter): Promise<void> {
  const { meeting, elections, timeZone, allowsProxies } = scope.roll;
  const messages = elections
    .filter(({ isUnclosed, closesAt }) => isUnclosed && closesAt > scope.actor.now)
    .map((election) => buildBallotMessage(election, timeZone));
  if (allowsProxies && meeting !== null && isMeetingUpcoming(meeting, scope.actor.today)) {
    messages.push(buildProxyMessage(meeting, timeZone));
  }
  for (const message of messages) {
    await notifyVoters(scope, [voter], message);
  }
}
