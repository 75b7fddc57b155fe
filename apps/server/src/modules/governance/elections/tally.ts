import {
  formatNames,
  formatPassThreshold,
  type BallotAnswers,
  type ChoiceResult,
  type PaperCount,
  type Question,
  type QuestionResult,
  type VoteWeighting,
} from '@hoa/contract';
import { compact, pick, sumBy } from 'es-toolkit';
import { EQUAL_WEIGHT, getWeightPercent, isThresholdMet } from '../voter-rolls';

interface ChoiceTally {
  id: string;
  text: string;
  voteCount: number;
  weight: bigint;
}

interface QuestionTally {
  choices: ChoiceTally[];
  /** The weight of the ballots that answered the question. */
  castWeight: bigint;
}

interface Decision {
  outcome: QuestionResult['outcome'];
  winners: ChoiceTally[];
  tiedChoices: ChoiceTally[];
}

interface TallyInput {
  ballots: { answers: BallotAnswers; weight: bigint }[];
  paperCount: Pick<PaperCount, 'ballotCount' | 'totals'> | undefined;
  rollWeight: bigint;
  hasQuorum: boolean;
  voteWeighting: VoteWeighting;
}

function sumWeights(ballots: { weight: bigint }[], paperBallotCount: number): bigint {
  return ballots.reduce((total, { weight }) => total + weight, BigInt(paperBallotCount) * EQUAL_WEIGHT);
}

function tallyQuestion(question: Question, { ballots, paperCount }: TallyInput): QuestionTally {
  const answeredBallots = ballots.flatMap(({ answers, weight }) =>
    answers
      .filter(({ questionId, choiceIds }) => questionId === question.id && choiceIds.length > 0)
      .map(({ choiceIds }) => ({ choiceIds, weight })),
  );
  const { choices: paperChoices = [], blankCount = 0 } =
    paperCount?.totals.find(({ questionId }) => questionId === question.id) ?? {};
  const paperCastCount =
    question.maxChoiceCount === 1
      ? sumBy(paperChoices, ({ voteCount }) => voteCount)
      : (paperCount?.ballotCount ?? 0) - blankCount;
  return {
    castWeight: sumWeights(answeredBallots, paperCastCount),
    choices: question.choices.map(({ id, text }) => {
      const supporters = answeredBallots.filter(({ choiceIds }) => choiceIds.includes(id));
      const paperVoteCount = paperChoices.find(({ choiceId }) => choiceId === id)?.voteCount ?? 0;
      return {
        id,
        text,
        voteCount: supporters.length + paperVoteCount,
        weight: sumWeights(supporters, paperVoteCount),
      };
    }),
  };
}

/** Fills `seatCount` seats from the heaviest down. Choices that are level at the last seat are tied. */
function rankChoices(choices: ChoiceTally[], seatCount: number): Decision {
  const rankedChoices = choices.toSorted((first, second) => Number(second.weight - first.weight));
  const cutoffWeight = rankedChoices[seatCount]?.weight ?? 0n;
  const winners = rankedChoices.filter(({ weight }) => weight > cutoffWeight);
  if (cutoffWeight > 0n && winners.length < seatCount) {
    return {
      outcome: 'tie',
      winners,
      tiedChoices: rankedChoices.filter(({ weight }) => weight === cutoffWeight),
    };
  }
  return { outcome: winners.length > 0 ? 'passed' : 'failed', winners, tiedChoices: [] };
}

function decideQuestion(
  question: Question,
  { choices, castWeight }: QuestionTally,
  input: TallyInput,
): Decision {
  if (!input.hasQuorum) {
    return { outcome: 'no_quorum', winners: [], tiedChoices: [] };
  }
  const totalWeight = question.passRule === 'whole_roll' ? input.rollWeight : castWeight;
  const isQualified = ({ weight }: ChoiceTally): boolean =>
    isThresholdMet(weight, totalWeight, question.passPercent ?? 0);
  if (question.kind === 'choice') {
    return rankChoices(choices.filter(isQualified), question.maxChoiceCount);
  }
  // Yes must reach the threshold, and also outweigh No.
  const [yes, no] = choices;
  const canPass = yes !== undefined && no !== undefined && isQualified(yes) && yes.weight >= no.weight;
  return rankChoices(canPass ? choices : [], 1);
}

function describeDecision(question: Question, { outcome, winners, tiedChoices }: Decision): string {
  const formatTexts = (choices: ChoiceTally[]): string => formatNames(choices.map(({ text }) => text));
  const threshold = formatPassThreshold(question);
  const requirement = threshold === null ? '' : ` It needed ${threshold}.`;
  if (outcome === 'no_quorum') {
    return 'Not decided, because there was no quorum.';
  }
  if (question.kind === 'yes_no') {
    return `${{ passed: 'Passed.', failed: 'Did not pass.', tie: 'Tied.' }[outcome]}${requirement}`;
  }
  const openSeatCount = question.maxChoiceCount - winners.length;
  return compact([
    winners.length > 0 && `${formatTexts(winners)} won.`,
    outcome === 'tie' && `${formatTexts(tiedChoices)} are tied.`,
    outcome === 'failed' && `No choice got enough votes.${requirement}`,
    outcome === 'passed' && openSeatCount > 0 && `No other choice got enough votes.${requirement}`,
  ]).join(' ');
}

function getStanding(choice: ChoiceTally, { winners, tiedChoices }: Decision): ChoiceResult['standing'] {
  if (winners.includes(choice)) {
    return 'won';
  }
  return tiedChoices.includes(choice) ? 'tied' : 'lost';
}

export function buildQuestionResult(question: Question, input: TallyInput): QuestionResult {
  const tally = tallyQuestion(question, input);
  const decision = decideQuestion(question, tally, input);
  return {
    id: question.id,
    text: question.text,
    outcome: decision.outcome,
    summary: describeDecision(question, decision),
    choices: tally.choices.map((choice) => ({
      ...pick(choice, ['id', 'text', 'voteCount']),
      sharePercent:
        input.voteWeighting === 'share' ? getWeightPercent(choice.weight, input.rollWeight) : null,
      standing: getStanding(choice, decision),
    })),
  };
}
