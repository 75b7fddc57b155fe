import { formatInstant, getCalendarDate, type Election, type OpeningPreview } from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { lockCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueLetters, listPaperAddressees, type LetterDraft } from '../../platform/letters';
import {
  buildBallotMessage,
  findMeetingRollId,
  findRosterProblem,
  freezeRoll,
  getRoll,
  getVotingRules,
  listRollVoters,
  listRosterEntries,
  notifyAllVoters,
  transferSoldVoters,
  type RollScope,
  type StoredVoter,
} from '../voter-rolls';
import {
  findClosingTimeProblem,
  lockElectionRow,
  selectElectionMeeting,
  type ElectionMeeting,
} from './drafts';
import { buildBallotForm } from './pdfs';
import { getElection } from './queries';
import { getStoredElection, type StoredElection } from './record';

type ListedUnit = Pick<StoredVoter, 'unitLabel' | 'owners'> & { weight: string | null };

/** Returns the rows of the meeting's roll if it has one, and otherwise those that a new roll would have. */
async function listEligibleUnits(database: Database, election: StoredElection): Promise<ListedUnit[]> {
  const { communityId, meetingId } = election;
  const rollId = meetingId === null ? undefined : await findMeetingRollId(database, communityId, meetingId);
  return rollId === undefined
    ? listRosterEntries(database, election)
    : listRollVoters(database, await getRoll(database, communityId, rollId));
}

function findMeetingProblem(meeting: ElectionMeeting | undefined): string | null {
  if (meeting?.documentId) {
    return "This meeting's minutes are already published.";
  }
  return meeting?.quorumPercent === null
    ? 'The meeting has no quorum yet. Edit the meeting and enter it first.'
    : null;
}

export async function previewElectionOpening(
  database: Database,
  member: Member,
  electionId: string,
): Promise<OpeningPreview> {
  const election = await getStoredElection(database, member, electionId);
  const meeting = await selectElectionMeeting(database, member, election.meetingId).executeTakeFirst();
  const units = await listEligibleUnits(database, election);
  return addPreviewHash({
    ...pick(election, ['title', 'ballotType', 'closesAt', 'questions', 'voteWeighting']),
    isPaperOnly: await requiresPaper(database, election),
    quorumPercent: election.quorumPercent ?? meeting?.quorumPercent ?? 0,
    eligibleCount: units.length,
    noEmailCount: units.filter(({ owners }) => owners.every(({ email }) => email === null)).length,
    refusalMessage:
      findMeetingProblem(meeting) ??
      findClosingTimeProblem(election.closesAt, meeting, member.now) ??
      findRosterProblem(units),
  });
}

/** State law decides until the election opens. Afterwards the answer is fixed. */
export async function requiresPaper(database: Database, election: StoredElection): Promise<boolean> {
  if (election.status !== 'draft') {
    return election.isPaperOnly;
  }
  return (
    election.ballotType === 'secret' &&
    (await getVotingRules(database, election.communityId)).isSecretPaperOnly
  );
}

/** Opens a draft on the roll of `scope`, and sends the ballot links. The caller holds the lock of its row or meeting. */
export async function startVoting(scope: RollScope, draft: StoredElection): Promise<void> {
  const { transaction, actor, roll } = scope;
  const changes = { rollId: roll.id, isPaperOnly: await requiresPaper(transaction, draft) };
  await transaction.updateTable('elections').set(changes).where('id', '=', draft.id).execute();
  await recordAuditEvent(transaction, actor, 'votes', `Opened voting in “${draft.title}”`, {
    type: 'election',
    id: draft.id,
  });
  await notifyAllVoters(scope, buildBallotMessage({ ...draft, ...changes }, roll.timeZone));
}

/** Puts a ballot in To mail for each unit that needs paper. A vote that closes today would be over before it arrived. */
async function enqueueBallotLetters(
  { transaction, jobQueue, actor, roll }: RollScope,
  election: StoredElection,
): Promise<void> {
  if (getCalendarDate(election.closesAt, roll.timeZone) === actor.today) {
    return;
  }
  const voters = await listRollVoters(transaction, roll);
  const ownershipIds = voters.filter(({ isSold }) => !isSold).map(({ ownershipId }) => ownershipId);
  const addressees = await listPaperAddressees(transaction, roll.communityId, 'ballot', ownershipIds);
  const drafts = addressees.map(({ ownershipId, unitLabel }): LetterDraft => ({
    kind: 'ballot',
    ownershipId,
    matterId: election.id,
    title: 'Your ballot',
    subject: election.title,
    details: [{ label: 'Voting closes', value: formatInstant(election.closesAt, roll.timeZone, 'dateTime') }],
    sections: [
      {
        heading: '',
        text: 'Your home has one vote. Mark the enclosed ballot, and get it to the board before voting closes.',
      },
    ],
    forms: [buildBallotForm(election, roll.timeZone, unitLabel)],
  }));
  await enqueueLetters(transaction, jobQueue, actor, drafts);
}

/** A repeat changes nothing. */
export function openElection(
  { database, jobQueue }: Context,
  member: Member,
  electionId: string,
  previewHash: string | undefined,
): Promise<Election> {
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const { election } = await lockElectionRow(transaction, member, electionId);
    if (election.status === 'draft') {
      const preview = await previewElectionOpening(transaction, member, electionId);
      assertPreviewCurrent(preview, previewHash);
      if (preview.refusalMessage !== null) {
        throw new ConflictError('election_incomplete', preview.refusalMessage);
      }
      const scope = await freezeRoll(transaction, jobQueue, member, election);
      await startVoting(scope, election);
      await transferSoldVoters(scope);
      await enqueueBallotLetters(scope, election);
    } else if (election.status !== 'open') {
      throw new ConflictError('election_closed', "This vote is over, and can't be opened again.");
    }
    return getElection(transaction, member, electionId);
  });
}
