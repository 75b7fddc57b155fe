import * as v from 'valibot';
import { formatCount, formatNames, joinDetails } from '../text';
import { formatThreshold } from './voting';

export const MAX_QUESTION_COUNT = 20;
export const MAX_CHOICE_COUNT = 50;

/** What the minutes say of an election without a result. */
export const PENDING_RESULT_TEXT = 'The result is not in yet.';

/**
 * `ended` is past its closing time and not yet closed. A meeting's election stays so while it lacks a quorum, so that
 * an adjournment can continue it. `counting` is closed, and waits for the count of its paper ballots.
 */
export const ELECTION_STATUSES = ['draft', 'open', 'ended', 'counting', 'closed', 'canceled'] as const;
export type ElectionStatus = (typeof ELECTION_STATUSES)[number];

export const QUESTION_KINDS = ['choice', 'yes_no'] as const;

/** With `votes_cast` or `whole_roll`, a choice also needs the question's `passPercent` of that total. */
export const PASS_RULES = ['most_votes', 'votes_cast', 'whole_roll'] as const;

export const questionSchema = v.object({
  id: v.string(),
  kind: v.picklist(QUESTION_KINDS),
  text: v.string(),
  description: v.string(),
  maxChoiceCount: v.number(),
  passRule: v.picklist(PASS_RULES),
  /** Null for `most_votes`. */
  passPercent: v.nullable(v.number()),
  /** A `yes_no` question has Yes, and then No. */
  choices: v.array(v.object({ id: v.string(), text: v.string(), description: v.string() })),
});
export type Question = v.InferOutput<typeof questionSchema>;
export type Questions = Question[];

/** A question without an answer, or with no `choiceIds`, is an abstention. */
export type BallotAnswers = { questionId: string; choiceIds: string[] }[];

export const questionResultSchema = v.object({
  id: v.string(),
  text: v.string(),
  /** For a `choice` question, `passed` means that at least one choice won and none is tied. */
  outcome: v.picklist(['passed', 'failed', 'tie', 'no_quorum']),
  /** The outcome in a sentence or two. */
  summary: v.string(),
  choices: v.array(
    v.object({
      id: v.string(),
      text: v.string(),
      voteCount: v.number(),
      /** The weight of its votes, as a percentage of the roll's. Null unless votes are weighted by share. */
      sharePercent: v.nullable(v.number()),
      standing: v.picklist(['won', 'tied', 'lost']),
    }),
  ),
});
export type QuestionResult = v.InferOutput<typeof questionResultSchema>;
export type ChoiceResult = QuestionResult['choices'][number];

export function formatChoiceLimit({ maxChoiceCount }: Pick<Question, 'maxChoiceCount'>): string {
  return maxChoiceCount === 1 ? 'Choose one' : `Choose up to ${maxChoiceCount}`;
}

export function formatOvervoteMessage({ text, maxChoiceCount }: Question): string {
  return `You can choose only ${maxChoiceCount === 1 ? 'one' : maxChoiceCount} for “${text}”`;
}

type PassRequirement = Pick<Question, 'passRule' | 'passPercent'>;

/** Formats `two-thirds of the votes cast`. Returns null when the most votes win. */
export function formatPassThreshold({ passRule, passPercent }: PassRequirement): string | null {
  if (passRule === 'most_votes' || passPercent === null) {
    return null;
  }
  return `${formatThreshold(passPercent)} of ${passRule === 'votes_cast' ? 'the votes cast' : 'all possible votes'}`;
}

export function describePassRule(requirement: PassRequirement): string {
  const threshold = formatPassThreshold(requirement);
  return threshold === null ? 'Most votes wins' : `Needs ${threshold}`;
}

/** Returns the texts of the choices that `answers` marks for `question`, in the ballot's order. */
export function listChosenTexts(question: Question, answers: BallotAnswers): string[] {
  const chosenIds = answers.find(({ questionId }) => questionId === question.id)?.choiceIds ?? [];
  return question.choices.filter(({ id }) => chosenIds.includes(id)).map(({ text }) => text);
}

export function formatAnswer(question: Question, answers: BallotAnswers): string {
  return formatNames(listChosenTexts(question, answers)) || 'No answer';
}

/** Formats `12 votes`, or `12 votes · 31.5% of shares` when votes are weighted by share. */
export function formatChoiceTotal({ voteCount, sharePercent }: ChoiceResult): string {
  return joinDetails([formatCount(voteCount, 'vote'), sharePercent !== null && `${sharePercent}% of shares`]);
}

/** Returns one question for each tie in `results`: among the tied choices, for the seats that are still open. */
export function buildRunoffQuestions(questions: Question[], results: QuestionResult[]): Question[] {
  const choiceResults = results.flatMap(({ choices }) => choices);
  const hasStanding = (choiceId: string, standing: ChoiceResult['standing']): boolean =>
    choiceResults.some((choice) => choice.id === choiceId && choice.standing === standing);
  return questions
    .map((question) => ({
      ...question,
      choices: question.choices.filter(({ id }) => hasStanding(id, 'tied')),
      maxChoiceCount:
        question.maxChoiceCount - question.choices.filter(({ id }) => hasStanding(id, 'won')).length,
    }))
    .filter(({ choices }) => choices.length > 0)
    .map((question) => (question.kind === 'choice' ? { ...question, text: 'Break the tie' } : question));
}
