import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createTextField, personNameField, previewHashField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import {
  BALLOT_TYPES,
  PRESENCE_KINDS,
  VOTE_WEIGHTINGS,
  VOTING_CHANNELS,
} from '../../rules/governance/voting';
import { LIMITS } from '../../rules/limits';
import { reasonField } from '../money/ledger';

const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100.';

/** Rounded to two decimals. Each of `THRESHOLD_PERCENTS` stands for its exact fraction. */
export const thresholdField = v.pipe(
  v.number(PERCENT_MESSAGE),
  v.minValue(0, PERCENT_MESSAGE),
  v.maxValue(100, PERCENT_MESSAGE),
  v.transform((percent) => Number(percent.toFixed(2))),
);

export const voteWeightingField = v.picklist(VOTE_WEIGHTINGS, 'Choose how votes count.');

export const QUORUM_REQUIRED_MESSAGE = 'Enter the quorum from your bylaws.';

const votingRulesSchema = v.object({
  allowsProxies: v.boolean(),
  allowsProxyBallots: v.boolean(),
  isSecretPaperOnly: v.boolean(),
  defaultBallotType: v.picklist(BALLOT_TYPES),
  /** Until it is true, the app has the board review the tenants, and a roster older than `residentType` gets no roll. */
  isTenantListConfirmed: v.boolean(),
});
export type VotingRules = v.InferOutput<typeof votingRulesSchema>;

/** A unit's owners when its row was made. `userId` is the account that each had then. */
export type VoterOwners = { name: string; email: string | null; userId: string | null }[];

/** That a unit voted, never how. */
const voteSchema = v.object({
  id: v.string(),
  electionId: v.string(),
  channel: v.picklist(VOTING_CHANNELS),
  isByProxy: v.boolean(),
  votedOn: v.string(),
});
export type Vote = v.InferOutput<typeof voteSchema>;

const voterSchema = v.object({
  id: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  isCheckedIn: v.boolean(),
  /** It is not in force while `isCheckedIn`. */
  proxy: v.nullable(
    v.object({
      holderName: v.string(),
      channel: v.picklist(VOTING_CHANNELS),
      isHolderCheckedIn: v.boolean(),
    }),
  ),
  /** At most one for each election that was not canceled. */
  votes: v.array(voteSchema),
  presence: v.nullable(v.picklist(PRESENCE_KINDS)),
  /** True when the unit was sold or archived, or has other e-mail addresses, since the row was made. */
  isOutdated: v.boolean(),
});
export type Voter = v.InferOutput<typeof voterSchema>;

const voterDetailSchema = v.object({
  ...voterSchema.entries,
  meetingId: v.nullable(v.string()),
  canCheckIn: v.boolean(),
  canChangeProxy: v.boolean(),
  allowsProxyBallots: v.boolean(),
  canCorrect: v.boolean(),
  elections: v.array(
    v.object({
      id: v.string(),
      title: v.string(),
      ballotType: v.picklist(BALLOT_TYPES),
      isOpen: v.boolean(),
    }),
  ),
});
export type VoterDetail = v.InferOutput<typeof voterDetailSchema>;

const rollEntrySchema = v.object({
  owners: v.array(v.object({ name: v.string(), email: v.nullable(v.string()), isOnApp: v.boolean() })),
  mailingAddress: v.nullable(v.string()),
  /** A decimal. Null unless votes are weighted by share. */
  share: v.nullable(v.string()),
});
export type RollEntry = v.InferOutput<typeof rollEntrySchema>;

const voterCorrectionPreviewSchema = v.object({
  unitLabel: v.string(),
  /** Null for a unit that the correction adds to the roll. */
  listedEntry: v.nullable(rollEntrySchema),
  /** From today's roster. Null for an archived unit, which the correction removes. */
  currentEntry: v.nullable(rollEntrySchema),
  isChanged: v.boolean(),
  /** The holder of the proxy that the correction ends. */
  holderName: v.nullable(v.string()),
  previewHash: v.string(),
});
export type VoterCorrectionPreview = v.InferOutput<typeof voterCorrectionPreviewSchema>;

export const voterRollEndpoints = defineEndpoints({
  getVotingRules: {
    method: 'GET',
    url: '/communities/:communityId/voting-rules',
    access: 'board',
    response: votingRulesSchema,
  },
  confirmTenants: {
    method: 'POST',
    url: '/communities/:communityId/tenant-confirmation',
    access: 'board',
  },
  listVoters: {
    method: 'GET',
    url: '/communities/:communityId/voter-rolls/:rollId/voters',
    access: 'board',
    request: v.object({
      ...pageFields,
      /** Matches the unit's label, an owner or the holder of its proxy. */
      search: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: v.object({
      ...createPageEntries(voterSchema),
      /** The first of the units that a correction could add. */
      missingUnits: v.array(v.object({ id: v.string(), label: v.string() })),
    }),
  },
  getVoter: {
    method: 'GET',
    url: '/communities/:communityId/voter-rolls/:rollId/voters/:unitId',
    access: 'board',
    response: voterDetailSchema,
  },
  previewVoterCorrection: {
    method: 'GET',
    url: '/communities/:communityId/voter-rolls/:rollId/voters/:unitId/correction',
    access: 'board',
    response: voterCorrectionPreviewSchema,
  },
  /** Makes the row of a unit that has not voted match today's roster. */
  correctVoter: {
    method: 'POST',
    url: '/communities/:communityId/voter-rolls/:rollId/voters/:unitId/correction',
    access: 'board',
    request: v.object({ reason: reasonField, previewHash: previewHashField }),
  },
  setCheckIn: {
    method: 'PUT',
    url: '/communities/:communityId/voter-rolls/:rollId/voters/:unitId/check-in',
    access: 'board',
    request: v.object({ isCheckedIn: v.boolean() }),
    response: v.object({
      /** The unit's owners who hold proxies, and have not checked in as holders. */
      pendingHolders: v.array(v.object({ holderName: v.string(), unitLabels: v.array(v.string()) })),
    }),
  },
  /** Covers every proxy that names `holderName`. */
  setHolderCheckIn: {
    method: 'PUT',
    url: '/communities/:communityId/voter-rolls/:rollId/holder-check-in',
    access: 'board',
    request: v.object({ holderName: personNameField, isCheckedIn: v.boolean() }),
  },
});
