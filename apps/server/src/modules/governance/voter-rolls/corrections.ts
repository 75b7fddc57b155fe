import {
  endpoints,
  formatUnitName,
  type EndpointRequest,
  type RollEntry,
  type VoterCorrectionPreview,
} from '@hoa/contract';
import { isEqual, pick } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { getOwnership, lockCommunity } from '../../people/communities';
import { replaceVoter } from './replacement';
import { getRoll, isRollActive, lockRoll, type Roll, type RollScope } from './rolls';
import { listRosterEntries, type RosterEntry } from './roster';
import { findVoter } from './voters';

interface VoterKey {
  rollId: string;
  unitId: string;
}

type StoredEntry = Pick<RosterEntry, 'ownershipId' | 'owners' | 'mailingAddress' | 'weight'>;

function pickEntry(entry: StoredEntry | undefined): StoredEntry | undefined {
  return entry && pick(entry, ['ownershipId', 'owners', 'mailingAddress', 'weight']);
}

function toRollEntry(entry: StoredEntry | undefined, { voteWeighting }: Roll): RollEntry | null {
  if (entry === undefined) {
    return null;
  }
  return {
    // The response drops each `userId`, and the preview's hash covers it.
    owners: entry.owners.map((owner) => ({ ...owner, isOnApp: owner.userId !== null })),
    mailingAddress: entry.mailingAddress,
    share: voteWeighting === 'share' ? entry.weight : null,
  };
}

async function buildPreview(
  database: Database,
  member: Member,
  roll: Roll,
  unitId: string,
): Promise<VoterCorrectionPreview> {
  const { unitLabel } = await getOwnership(database, member, { unitId });
  const voter = await findVoter(database, roll, unitId);
  const [entry] = await listRosterEntries(database, { ...roll, unitId });
  return addPreviewHash({
    unitLabel,
    listedEntry: toRollEntry(voter, roll),
    currentEntry: toRollEntry(entry, roll),
    isChanged: !isEqual(pickEntry(voter), pickEntry(entry)),
    holderName: voter?.proxy?.holderName ?? null,
  });
}

export async function previewVoterCorrection(
  database: Database,
  member: Member,
  { rollId, unitId }: VoterKey,
): Promise<VoterCorrectionPreview> {
  return buildPreview(database, member, await getRoll(database, member.communityId, rollId), unitId);
}

async function assertCorrectable(
  { transaction, actor, roll }: RollScope,
  unitId: string,
  { unitLabel, currentEntry }: VoterCorrectionPreview,
): Promise<void> {
  const unitName = formatUnitName(unitLabel);
  const voter = await findVoter(transaction, roll, unitId);
  if (!isRollActive(roll, actor.today)) {
    throw new ConflictError('roll_final', "Voting is over, so the voter list can't change.");
  }
  if (voter !== undefined && voter.votes.length > 0) {
    throw new ConflictError('already_voted', `${unitName} has voted, so its entry can't change.`);
  }
  if (roll.voteWeighting === 'share' && currentEntry?.share === null) {
    throw new ConflictError('roster_incomplete', `${unitName} has no share. Enter it first.`);
  }
}

function describeCorrection({ unitLabel, listedEntry, currentEntry }: VoterCorrectionPreview): string {
  const unitName = formatUnitName(unitLabel);
  if (listedEntry === null) {
    return `Added ${unitName} to the voter list`;
  }
  return currentEntry === null
    ? `Took ${unitName} off the voter list`
    : `Corrected ${unitName} on the voter list`;
}

/** A row that already matches the roster is left alone, so a repeat changes nothing. */
export function correctVoter(
  { database, jobQueue }: Context,
  member: Member,
  { rollId, unitId }: VoterKey,
  { reason, previewHash }: EndpointRequest<typeof endpoints.correctVoter>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const scope = await lockRoll(transaction, jobQueue, member, rollId);
    const preview = await buildPreview(transaction, member, scope.roll, unitId);
    if (!preview.isChanged) {
      return;
    }
    await assertCorrectable(scope, unitId, preview);
    assertPreviewCurrent(preview, previewHash);
    await replaceVoter(scope, {
      unitId,
      summary: `${describeCorrection(preview)}: ${reason}`,
      explanation: `The board corrected this home's entry on the voter list. Its reason: ${reason}`,
    });
  });
}
