import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { baseRevisionField, idField, instantField, previewHashField } from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { ELECTION_STATUSES, questionResultSchema, questionSchema } from '../../../rules/governance/elections';
import { quorumSchema } from '../../../rules/governance/quorum';
import { BALLOT_TYPES, VOTE_WEIGHTINGS, VOTING_CHANNELS } from '../../../rules/governance/voting';
import { reasonField } from '../../money/ledger';
import { electionFields } from './fields';

export const electionSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  meetingId: v.nullable(v.string()),
  ballotType: v.picklist(BALLOT_TYPES),
  status: v.picklist(ELECTION_STATUSES),
  /** Closing early moves it to that time. */
  closesAt: v.string(),
  /** The units on the roll. 0 for a draft. */
  eligibleCount: v.number(),
  votedCount: v.number(),
});
export type ElectionSummary = v.InferOutput<typeof electionSummarySchema>;

export const electionResultSchema = v.object({
  quorumSummary: v.string(),
  /** Null when there are as many ballots as units that voted. */
  differenceNote: v.nullable(v.string()),
  questions: v.array(questionResultSchema),
});
export type ElectionResult = v.InferOutput<typeof electionResultSchema>;

const ownBallotSchema = v.object({
  unitId: v.string(),
  unitLabel: v.string(),
  vote: v.nullable(v.object({ votedOn: v.string(), channel: v.picklist(VOTING_CHANNELS) })),
  /** Why the caller cannot cast a ballot for the unit now. */
  refusalMessage: v.nullable(v.string()),
});
export type OwnBallot = v.InferOutput<typeof ownBallotSchema>;

/** An open election in which one of the caller's units has not voted. */
export const pendingBallotSchema = v.object({
  electionId: v.string(),
  title: v.string(),
  closesAt: v.string(),
  isPaperOnly: v.boolean(),
  unitId: v.string(),
  unitLabel: v.string(),
});
export type PendingBallot = v.InferOutput<typeof pendingBallotSchema>;

/** The latest count of the paper ballots, while it is not confirmed. */
const pendingPaperCountSchema = v.object({
  authorName: v.string(),
  isOwn: v.boolean(),
  /** True when another board member's count differs from it. */
  hasMismatch: v.boolean(),
});
export type PendingPaperCount = v.InferOutput<typeof pendingPaperCountSchema>;

const electionSchema = v.object({
  ...electionSummarySchema.entries,
  questions: v.array(questionSchema),
  /** Null when the election uses its meeting's. */
  quorumPercent: v.nullable(v.number()),
  voteWeighting: v.picklist(VOTE_WEIGHTINGS),
  isPaperOnly: v.boolean(),
  meeting: v.nullable(v.object({ title: v.string(), date: v.string(), isPublished: v.boolean() })),
  /** Null for a draft, like `quorum`. */
  rollId: v.nullable(v.string()),
  /** Fixed at closing. */
  quorum: v.nullable(quorumSchema),
  hasQuorum: v.boolean(),
  canClose: v.boolean(),
  paperVoteCount: v.number(),
  /** Null unless the caller is on the board. */
  pendingPaperCount: v.nullable(pendingPaperCountSchema),
  remindedOn: v.nullable(v.string()),
  cancelReason: v.nullable(v.string()),
  ownBallots: v.array(ownBallotSchema),
  /** Null until `status` is `closed`, like `result`. */
  results: v.nullable(v.array(v.object({ choiceId: v.string(), voteCount: v.number() }))),
  result: v.nullable(electionResultSchema),
  revision: v.number(),
});
export type Election = v.InferOutput<typeof electionSchema>;

const openingPreviewSchema = v.object({
  ...v.pick(electionSchema, ['title', 'ballotType', 'closesAt', 'questions', 'voteWeighting', 'isPaperOnly'])
    .entries,
  quorumPercent: v.number(),
  eligibleCount: v.number(),
  /** The units whose owners get no e-mail. */
  noEmailCount: v.number(),
  /** Why the election cannot open as it is. */
  refusalMessage: v.nullable(v.string()),
  previewHash: v.string(),
});
export type OpeningPreview = v.InferOutput<typeof openingPreviewSchema>;

export const electionEndpoints = defineEndpoints({
  /** Lists the latest closing time first. Only the board sees drafts, and a tenant is refused. */
  listElections: {
    method: 'GET',
    url: '/communities/:communityId/elections',
    access: 'member',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(electionSummarySchema) }),
  },
  createElection: {
    method: 'POST',
    url: '/communities/:communityId/elections',
    access: 'board',
    request: v.object({ ...electionFields, id: v.optional(idField), meetingId: v.nullish(idField, null) }),
    response: electionSchema,
  },
  getElection: {
    method: 'GET',
    url: '/communities/:communityId/elections/:electionId',
    access: 'member',
    response: electionSchema,
  },
  /** Only a draft can be updated or deleted. */
  updateElection: {
    method: 'PUT',
    url: '/communities/:communityId/elections/:electionId',
    access: 'board',
    request: v.object({ ...electionFields, baseRevision: baseRevisionField }),
  },
  deleteElection: {
    method: 'DELETE',
    url: '/communities/:communityId/elections/:electionId',
    access: 'board',
  },
  previewElectionOpening: {
    method: 'GET',
    url: '/communities/:communityId/elections/:electionId/open/preview',
    access: 'board',
    response: openingPreviewSchema,
  },
  /** Freezes the questions and the roll, and sends the ballot links. */
  openElection: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/open',
    access: 'board',
    request: v.object({ previewHash: previewHashField }),
    response: electionSchema,
  },
  /** Writes to the units that have not voted. A repeat on the same day sends nothing. */
  remindVoters: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/reminders',
    access: 'board',
  },
  extendElection: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/extend',
    access: 'board',
    request: v.object({ closesAt: instantField }),
  },
  cancelElection: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/cancel',
    access: 'board',
    request: v.object({ reason: reasonField }),
  },
  closeElection: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/close',
    access: 'board',
    response: electionSchema,
  },
});
