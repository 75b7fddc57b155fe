import * as v from 'valibot';
import { createRequiredTextField, createTextField, instantField } from '../../../fields';
import {
  MAX_CHOICE_COUNT,
  MAX_QUESTION_COUNT,
  PASS_RULES,
  QUESTION_KINDS,
} from '../../../rules/governance/elections';
import { BALLOT_TYPES } from '../../../rules/governance/voting';
import { LIMITS } from '../../../rules/limits';
import { normalizeText } from '../../../rules/text-matching';
import { thresholdField, voteWeightingField } from '../voter-rolls';

const CHOICE_LIMIT_MESSAGE = 'Enter a number from 1 up to the number of choices.';

const choiceField = v.object({
  text: createRequiredTextField(LIMITS.titleLength, 'Enter a name or an option.'),
  description: v.optional(createTextField(LIMITS.titleLength), ''),
});

export const questionField = v.pipe(
  v.object({
    /** A `yes_no` question ignores `choices` and `maxChoiceCount`. */
    kind: v.optional(v.picklist(QUESTION_KINDS, 'Choose the kind of question.'), 'choice'),
    text: createRequiredTextField(LIMITS.titleLength, 'Write the question.'),
    description: v.optional(createTextField(LIMITS.descriptionLength), ''),
    maxChoiceCount: v.optional(
      v.pipe(
        v.number(CHOICE_LIMIT_MESSAGE),
        v.integer(CHOICE_LIMIT_MESSAGE),
        v.minValue(1, CHOICE_LIMIT_MESSAGE),
      ),
      1,
    ),
    passRule: v.optional(v.picklist(PASS_RULES, 'Choose what it takes to pass.'), 'most_votes'),
    passPercent: v.nullish(thresholdField, null),
    choices: v.optional(
      v.pipe(v.array(choiceField), v.maxLength(MAX_CHOICE_COUNT, `Use at most ${MAX_CHOICE_COUNT} choices.`)),
      [],
    ),
  }),
  v.forward(
    v.check(({ kind, choices }) => kind === 'yes_no' || choices.length > 0, 'Add at least one choice.'),
    ['choices'],
  ),
  v.forward(
    v.check(
      ({ choices }) => new Set(choices.map(({ text }) => normalizeText(text))).size === choices.length,
      'Two choices are the same. Change one of them.',
    ),
    ['choices'],
  ),
  v.forward(
    v.check(
      ({ kind, choices, maxChoiceCount }) => kind === 'yes_no' || maxChoiceCount <= choices.length,
      CHOICE_LIMIT_MESSAGE,
    ),
    ['maxChoiceCount'],
  ),
  v.forward(
    v.check(
      ({ passRule, passPercent }) => passRule === 'most_votes' || passPercent !== null,
      'Enter the percentage that it needs.',
    ),
    ['passPercent'],
  ),
);
export type QuestionRequest = v.InferOutput<typeof questionField>;

export const electionFields = {
  title: createRequiredTextField(LIMITS.titleLength, 'Give the vote a title.'),
  /** Defaults to the usual one in the community's state. */
  ballotType: v.optional(v.picklist(BALLOT_TYPES, 'Choose secret or signed ballots.')),
  closesAt: instantField,
  /** Required unless the election belongs to a meeting, whose quorum is then the default. */
  quorumPercent: v.nullish(thresholdField, null),
  /** An election of a meeting uses the meeting's instead. */
  voteWeighting: v.optional(voteWeightingField, 'equal'),
  questions: v.pipe(
    v.array(questionField),
    v.minLength(1, 'Add at least one question.'),
    v.maxLength(MAX_QUESTION_COUNT, `Use at most ${MAX_QUESTION_COUNT} questions.`),
  ),
};
