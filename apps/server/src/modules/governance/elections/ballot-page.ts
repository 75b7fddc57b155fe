import { randomUUID } from 'node:crypto';
import {
  BALLOT_PRIVACY_TEXTS,
  describePassRule,
  formatAnswer,
  formatChoiceLimit,
  formatChoiceTotal,
  formatDate,
  idField,
  joinDetails,
  VOTING_CHANNEL_PHRASES,
  type BallotAnswers,
  type ElectionResult,
  type Question,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { ConflictError, ValidationError } from '../../../errors';
import type { Route } from '../../../http/route';
import { definePage, type PageResponse } from '../../../pages/page';
import { compileTemplate, type PageView } from '../../../pages/templates';
import { getLinkUrlPattern } from '../../platform/links';
import { formatVotingTime, getLinkedVoter, respondToVoterLink, type VoterLink } from '../voter-rolls';
import { decodeBallot, encodeBallot } from './ballot-boxes';
import { castOwnerBallot, findBallotRefusal, findVote, isRepeatedVote, PAPER_ONLY_MESSAGE } from './ballots';
import { renderBallotForm } from './pdfs';
import { changeElection, findClosedReason, getStoredElection, type StoredElection } from './record';
import { findElectionResult } from './results';

interface BallotPage {
  title: string;
  subtitle: string;
  /** `status` has no form: the unit cannot vote here now. */
  step: 'choices' | 'review' | 'status';
  questions: (Question & { instructions: string; chosenIds: string[]; answer: string })[];
  privacyText: string;
  /** Makes a second tap on the review's button harmless. */
  voteId: string;
  voteNote: string | null;
  statusNote: string | null;
  formUrl: string | null;
  errorMessage?: string;
}

interface FormState {
  step: BallotPage['step'];
  answers: BallotAnswers;
  errorMessage?: string;
}

const BALLOT_URL_PATTERN = getLinkUrlPattern('ballot');
const FORM_SUBPATH = '/form';

const renderTemplate = compileTemplate<BallotPage>(new URL('ballot.eta', import.meta.url));
const renderResultTemplate = compileTemplate<
  ElectionResult & { title: string; formatChoiceTotal: typeof formatChoiceTotal }
>(new URL('result.eta', import.meta.url));

const tokenSchema = v.object({ token: v.string() });

/** Each other field has the id of a question as its name, and the ids of its choices as values. */
const ballotFormSchema = v.objectWithRest(
  {
    token: v.string(),
    action: v.optional(v.picklist(['review', 'edit', 'cast']), 'review'),
    voteId: v.optional(idField, () => randomUUID()),
  },
  v.union([v.string(), v.array(v.string())]),
);

type BallotForm = v.InferOutput<typeof ballotFormSchema>;

function readAnswers(questions: Question[], form: BallotForm): BallotAnswers {
  return questions.map(({ id }) => ({ questionId: id, choiceIds: compact([form[id]].flat()) }));
}

function describeStatus(election: StoredElection): string | null {
  switch (election.status) {
    case 'canceled':
      return `Reason: ${election.cancelReason}`;
    case 'open':
      return election.isPaperOnly ? PAPER_ONLY_MESSAGE : null;
    default:
      return "The result isn't in yet. You'll get an e-mail when it is.";
  }
}

function renderBallotPage(
  { voter, timeZone, path }: VoterLink,
  election: StoredElection,
  state: FormState,
): PageView {
  const { answers, ...formState } = state;
  const vote = findVote(election, voter);
  const needsPaperForm = election.status === 'open' && election.isPaperOnly && vote === undefined;
  return renderTemplate({
    ...formState,
    title: election.title,
    subtitle:
      findClosedReason(election, timeZone) ??
      `Voting closes on ${formatVotingTime(election.closesAt, timeZone)}.`,
    questions: election.questions.map((question) => ({
      ...question,
      instructions: joinDetails([formatChoiceLimit(question), describePassRule(question)]),
      chosenIds: answers.find(({ questionId }) => questionId === question.id)?.choiceIds ?? [],
      answer: formatAnswer(question, answers),
    })),
    privacyText: BALLOT_PRIVACY_TEXTS[election.ballotType],
    voteId: randomUUID(),
    voteNote: vote
      ? `Its ballot was cast ${VOTING_CHANNEL_PHRASES[vote.channel]} on ${formatDate(vote.votedOn, 'long')}.`
      : null,
    statusNote: describeStatus(election),
    formUrl: needsPaperForm ? path + FORM_SUBPATH : null,
  });
}

async function showBallot({ database }: Context, link: VoterLink): Promise<PageView> {
  const election = await getStoredElection(database, link.actor, link.refId);
  const result = await findElectionResult(database, election);
  if (result !== null) {
    return renderResultTemplate({ ...result, title: election.title, formatChoiceTotal });
  }
  const canVote = findBallotRefusal(link.roll, election, link.voter) === undefined;
  return renderBallotPage(link, election, { step: canVote ? 'choices' : 'status', answers: [] });
}

function castLinkBallot(
  context: Context,
  link: VoterLink,
  id: string,
  answers: BallotAnswers,
): Promise<void> {
  return changeElection(context, link.actor, link.refId, async (scope) => {
    const voter = await getLinkedVoter(scope, link);
    if (!(await isRepeatedVote(scope, voter, id))) {
      await castOwnerBallot(scope, voter, { id, channel: 'link', answers });
    }
  });
}

/** The choices travel only in the bodies of these posts. The server keeps nothing between the steps. */
async function submitBallotForm(context: Context, link: VoterLink, form: BallotForm): Promise<PageResponse> {
  const election = await getStoredElection(context.database, link.actor, link.refId);
  const { questions } = election;
  const answers = readAnswers(questions, form);
  try {
    if (form.action === 'cast') {
      await castLinkBallot(context, link, form.voteId, answers);
      return { redirectUrl: link.path };
    }
    const refusal = findBallotRefusal(link.roll, election, link.voter);
    if (refusal !== undefined) {
      throw refusal;
    }
    return form.action === 'edit'
      ? renderBallotPage(link, election, { step: 'choices', answers })
      : renderBallotPage(link, election, {
          step: 'review',
          answers: decodeBallot(questions, encodeBallot(questions, answers)),
        });
  } catch (error) {
    if (!(error instanceof ValidationError || error instanceof ConflictError)) {
      throw error;
    }
    const state: FormState =
      error instanceof ValidationError
        ? { step: 'choices', answers, errorMessage: error.message }
        : { step: 'status', answers: [], errorMessage: `This ballot wasn't counted. ${error.message}` };
    return { ...renderBallotPage(link, election, state), statusCode: error.statusCode };
  }
}

export const ballotPages: Route[] = [
  definePage({ method: 'GET', url: BALLOT_URL_PATTERN, request: tokenSchema }, (context, { input }) =>
    respondToVoterLink(context, 'ballot', input.token, (link) => showBallot(context, link)),
  ),
  definePage({ method: 'POST', url: BALLOT_URL_PATTERN, request: ballotFormSchema }, (context, { input }) =>
    respondToVoterLink(context, 'ballot', input.token, (link) => submitBallotForm(context, link, input)),
  ),
  definePage(
    { method: 'GET', url: BALLOT_URL_PATTERN + FORM_SUBPATH, request: tokenSchema },
    (context, { input }) =>
      respondToVoterLink(context, 'ballot', input.token, async ({ actor, refId, timeZone }) => {
        const election = await getStoredElection(context.database, actor, refId);
        return { file: await renderBallotForm(context, actor, election, timeZone) };
      }),
  ),
];
