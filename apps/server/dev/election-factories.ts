import {
  addSecondsToInstant,
  endpoints,
  type BallotAnswers,
  type Election,
  type EndpointInput,
  type Meeting,
} from '@hoa/contract';
import { secondsInDay } from 'date-fns/constants';
import type { CommunityHandle } from './factories';

const MEETING_LEAD_DAYS = 20;

type ElectionFields = Partial<EndpointInput<typeof endpoints.createElection>>;

function getLaterInstant({ server }: CommunityHandle, dayCount: number): string {
  return addSecondsToInstant(server.context.clock.getNow(), dayCount * secondsInDay);
}

/** Creates an annual meeting in 20 days, with a quorum of half. */
export function createAnnualMeeting(
  community: CommunityHandle,
  fields: Partial<EndpointInput<typeof endpoints.createMeeting>> = {},
): Promise<Meeting> {
  return community.board.call(endpoints.createMeeting, {
    type: 'annual',
    date: getLaterInstant(community, MEETING_LEAD_DAYS),
    location: 'Clubhouse',
    quorumPercent: 50,
    ...fields,
  });
}

/** Creates a draft that closes in 21 days, to choose one of Ruth, Omar and Mai by secret ballot. */
export function createElection(community: CommunityHandle, fields: ElectionFields = {}): Promise<Election> {
  return community.board.call(endpoints.createElection, {
    title: 'Board election',
    ballotType: 'secret',
    closesAt: getLaterInstant(community, MEETING_LEAD_DAYS + 1),
    quorumPercent: fields.meetingId ? null : 0,
    questions: [
      { text: 'Director', maxChoiceCount: 1, choices: [{ text: 'Ruth' }, { text: 'Omar' }, { text: 'Mai' }] },
    ],
    ...fields,
  });
}

export async function createOpenElection(
  community: CommunityHandle,
  fields: ElectionFields = {},
): Promise<Election & { rollId: string }> {
  const { id: electionId } = await createElection(community, fields);
  const election = await community.board.call(endpoints.openElection, { electionId });
  return { ...election, rollId: getRollId(election) };
}

export function getRollId({ id, rollId }: Election | Meeting): string {
  if (rollId === null) {
    throw new Error(`The election or meeting has no roll: id=${id}`);
  }
  return rollId;
}

/** Returns the answers that mark each choice whose text is in `choiceTexts`. */
export function buildAnswers({ questions }: Election, choiceTexts: string[]): BallotAnswers {
  return questions.map((question) => ({
    questionId: question.id,
    choiceIds: question.choices.filter(({ text }) => choiceTexts.includes(text)).map(({ id }) => id),
  }));
}

/** Returns paper totals in which each choice has its count in `voteCountsByText`, or else 0. */
export function buildPaperTotals(
  { questions }: Election,
  voteCountsByText: Record<string, number>,
): EndpointInput<typeof endpoints.createPaperCount>['totals'] {
  return questions.map((question) => ({
    questionId: question.id,
    choices: question.choices.map(({ id, text }) => ({
      choiceId: id,
      voteCount: voteCountsByText[text] ?? 0,
    })),
  }));
}
