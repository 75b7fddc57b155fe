import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { createNullableField, idField, personNameField } from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { MAX_CHOICE_COUNT, MAX_QUESTION_COUNT } from '../../../rules/governance/elections';
import { LIMITS } from '../../../rules/limits';
import { formatNumber } from '../../../rules/text';

const PAPER_COUNT_MESSAGE = 'Enter a whole number, or 0.';

const answersField = v.pipe(
  v.array(
    v.object({
      questionId: idField,
      choiceIds: v.pipe(v.array(idField), v.maxLength(MAX_CHOICE_COUNT, 'That is too many choices.')),
    }),
  ),
  v.maxLength(MAX_QUESTION_COUNT, 'That is too many answers.'),
);

const paperTotalField = v.pipe(
  v.number(PAPER_COUNT_MESSAGE),
  v.integer(PAPER_COUNT_MESSAGE),
  v.minValue(0, PAPER_COUNT_MESSAGE),
  v.maxValue(LIMITS.unitCount, `Enter at most ${formatNumber(LIMITS.unitCount)}.`),
);

/** One for each question, with one for each choice, in the ballot's order. */
const paperTotalsField = v.pipe(
  v.array(
    v.object({
      questionId: idField,
      /** The ballots with no valid answer. It matters only where several choices need a share of the votes cast. */
      blankCount: v.optional(paperTotalField, 0),
      choices: v.pipe(
        v.array(v.object({ choiceId: idField, voteCount: paperTotalField })),
        v.maxLength(MAX_CHOICE_COUNT, 'That is too many choices.'),
      ),
    }),
  ),
  v.maxLength(MAX_QUESTION_COUNT, 'That is too many questions.'),
);
export type PaperTotals = v.InferOutput<typeof paperTotalsField>;

export interface PaperCount {
  ballotCount: number;
  totals: PaperTotals;
}

const recountBallotSchema = v.object({
  /** The ballot's position in the list, from 1. */
  id: v.string(),
  /** Null for a secret ballot. */
  unitLabel: v.nullable(v.string()),
  /** One for each question. */
  answers: v.array(v.object({ question: v.string(), answer: v.string() })),
});
export type RecountBallot = v.InferOutput<typeof recountBallotSchema>;

const electionRecordSchema = v.object({
  id: v.string(),
  summary: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
});
export type ElectionRecord = v.InferOutput<typeof electionRecordSchema>;

export const ballotEndpoints = defineEndpoints({
  /** For an owner of the unit. A signed ballot replaces the unit's earlier one; a second secret ballot is refused. */
  castBallot: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/ballots',
    access: 'member',
    request: v.object({ id: v.optional(idField), unitId: idField, answers: answersField }),
    response: v.object({ id: v.string() }),
  },
  /** A signed ballot needs `answers`. A secret one takes none: this only marks the unit as having voted. */
  recordPaperBallot: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/paper-ballots',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      unitId: idField,
      answers: v.optional(answersField),
      isByProxy: v.optional(v.boolean(), false),
    }),
    response: v.object({ id: v.string() }),
  },
  /** The ballot that it replaced counts again. */
  deletePaperBallot: {
    method: 'DELETE',
    url: '/communities/:communityId/elections/:electionId/paper-ballots/:voteId',
    access: 'board',
  },
  downloadBallotForm: {
    method: 'GET',
    url: '/communities/:communityId/elections/:electionId/ballot-form/pdf',
    access: 'member',
    response: 'file',
  },
  /**
   * A count is confirmed by its `witnessName`, or by equaling another board member's. It then replaces an earlier one.
   * No endpoint returns `totals`, because subtracting them from the result gives the totals of the other ballots.
   */
  createPaperCount: {
    method: 'POST',
    url: '/communities/:communityId/elections/:electionId/paper-counts',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ballotCount: paperTotalField,
      totals: paperTotalsField,
      witnessName: v.optional(createNullableField(personNameField), null),
    }),
    response: v.object({ id: v.string(), isConfirmed: v.boolean() }),
  },
  /** Once closed: signed ballots by unit, or the secret ones that are not on paper, sorted by content. */
  listRecountBallots: {
    method: 'GET',
    url: '/communities/:communityId/elections/:electionId/ballots',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({
      ...createPageEntries(recountBallotSchema),
      /** True, with no `items`, when `MIN_ANONYMOUS_BALLOT_COUNT` keeps the ballots from being listed. */
      isWithheld: v.boolean(),
    }),
  },
  /** The corrections, paper entries and other changes that are listed with the result, oldest first. */
  listElectionRecords: {
    method: 'GET',
    url: '/communities/:communityId/elections/:electionId/records',
    access: 'member',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(electionRecordSchema) }),
  },
  downloadElectionResult: {
    method: 'GET',
    url: '/communities/:communityId/elections/:electionId/result/pdf',
    access: 'member',
    response: 'file',
  },
});
