import {
  BALLOT_TYPE_LABELS,
  describePassRule,
  describeQuorum,
  formatAnswer,
  formatChoiceLimit,
  formatNames,
  joinDetails,
  VOTE_WEIGHTING_LABELS,
  VOTING_CHANNEL_PHRASES,
  type PaperTotals,
  type Question,
} from '@hoa/contract';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import { formatBoolean } from '../../../../csv';
import { decodeBallot, hasSmallBallotGroup } from '../../../governance/elections';
import { isHolderCheckedIn } from '../../../governance/voter-rolls';
import { defineCsvExport } from '../csv-export';
import { selectAuthorship, selectLocalTime } from './cells';

/** No ballot is exported before its election has a result. */
const isCounted = sql<boolean>`elections.counted_at is not null`;

function formatQuestions(questions: Question[], formatDetail: (question: Question) => string): string {
  return questions.map((question) => `${question.text}: ${formatDetail(question)}`).join('\n');
}

function formatBallot(questions: Question[], marks: string): string {
  const answers = decodeBallot(questions, marks);
  return formatQuestions(questions, (question) => formatAnswer(question, answers));
}

/** Formats each choice with its votes in `paperTotals` and `onlineBallots` together. */
function formatTotals(questions: Question[], paperTotals: PaperTotals, onlineBallots: string[] = []): string {
  const paperChoices = paperTotals.flatMap(({ choices }) => choices);
  const onlineAnswers = onlineBallots.flatMap((marks) => decodeBallot(questions, marks));
  const onlineCounts = countBy(
    onlineAnswers.flatMap(({ choiceIds }) => choiceIds),
    (id) => id,
  );
  const countVotes = (id: string): number =>
    (paperChoices.find(({ choiceId }) => choiceId === id)?.voteCount ?? 0) + (onlineCounts[id] ?? 0);
  return formatQuestions(questions, ({ choices }) =>
    choices.map(({ id, text }) => `${text} (${countVotes(id)})`).join(', '),
  );
}

const onlineBallotsOfElection = sql<string[]>`coalesce(
  (select ballots from ballot_boxes where election_id = elections.id), '{}'
)`;
const paperTotalsOfElection = sql<PaperTotals>`coalesce((
  select totals from paper_counts where election_id = elections.id and is_confirmed
  order by sequence_number desc limit 1
), '[]')`;

const electionExport = defineCsvExport({
  entryPath: 'Votes/Votes.csv',
  table: 'elections',
  selectRows: (database) =>
    database
      .selectFrom('elections')
      .selectAll()
      .select(selectLocalTime('closesAt').as('closingTime'))
      .select([onlineBallotsOfElection.as('onlineBallots'), paperTotalsOfElection.as('paperTotals')])
      .orderBy('closesAt'),
  columns: {
    Vote: (row) => row.title,
    Closes: (row) => row.closingTime,
    Ballots: (row) => BALLOT_TYPE_LABELS[row.ballotType],
    'Votes count': (row) => VOTE_WEIGHTING_LABELS[row.voteWeighting],
    Questions: (row) =>
      formatQuestions(row.questions, (question) =>
        joinDetails([
          question.choices.map(({ text }) => text).join(', '),
          formatChoiceLimit(question),
          describePassRule(question),
        ]),
      ),
    Quorum: (row) => row.finalQuorum && describeQuorum(row.finalQuorum),
    Counted: (row) => formatBoolean(row.countedAt !== null),
    'Totals of secret ballots': (row) =>
      row.countedAt !== null && row.ballotType === 'secret'
        ? formatTotals(row.questions, row.paperTotals, row.onlineBallots)
        : null,
    'Canceled because': (row) => row.cancelReason,
    'Vote ID': (row) => row.id,
    'Voter list ID': (row) => row.rollId,
    'Meeting ID': (row) => row.meetingId,
  },
});

const voterExport = defineCsvExport({
  entryPath: 'Votes/Voter lists.csv',
  table: 'voters',
  selectRows: (database) =>
    database
      .selectFrom('voters')
      .innerJoin('voterRolls', 'voterRolls.id', 'voters.rollId')
      .innerJoin('units', 'units.id', 'voters.unitId')
      .leftJoin('proxies', 'proxies.voterId', 'voters.id')
      .select(['voters.rollId', 'meetingId', 'label', 'owners', 'mailingAddress', 'weight', 'isCheckedIn'])
      .select(['holderName', 'channel', isHolderCheckedIn.as('isHolderCheckedIn')])
      .orderBy('voters.rollId')
      .orderBy('label'),
  columns: {
    Unit: (row) => row.label,
    Owners: (row) => formatNames(row.owners.map(({ name }) => name)),
    'E-mail': (row) => row.owners.flatMap(({ email }) => email ?? []).join(', '),
    'Mailing address': (row) => row.mailingAddress,
    Weight: (row) => row.weight,
    'Checked in': (row) => formatBoolean(row.isCheckedIn),
    Proxy: (row) => row.holderName,
    'Proxy given': (row) => row.channel && VOTING_CHANNEL_PHRASES[row.channel],
    'Proxy checked in': (row) => formatBoolean(row.isHolderCheckedIn),
    'Voter list ID': (row) => row.rollId,
    'Meeting ID': (row) => row.meetingId,
  },
});

const turnoutExport = defineCsvExport({
  entryPath: 'Votes/Homes that voted.csv',
  table: 'votes',
  selectRows: (database) =>
    database
      .selectFrom('votes')
      .innerJoin('elections', 'elections.id', 'votes.electionId')
      .innerJoin('voters', 'voters.id', 'votes.voterId')
      .innerJoin('units', 'units.id', 'voters.unitId')
      .select(['electionId', 'title', 'questions', 'label', 'votedOn', 'channel', 'isByProxy'])
      .select(sql<string | null>`case when ${isCounted} then marks end`.as('marks'))
      .where('isCurrent', '=', true)
      .orderBy('electionId')
      .orderBy('label'),
  columns: {
    Vote: (row) => row.title,
    Unit: (row) => row.label,
    Date: (row) => row.votedOn,
    Cast: (row) => (row.isByProxy ? 'by proxy' : VOTING_CHANNEL_PHRASES[row.channel]),
    'Signed ballot': (row) => row.marks && formatBallot(row.questions, row.marks),
    'Vote ID': (row) => row.electionId,
  },
});

const secretBallotExport = defineCsvExport({
  entryPath: 'Votes/Secret ballots.csv',
  table: 'ballotBoxes',
  selectRows: (database) =>
    database
      .selectFrom('ballotBoxes')
      .innerJoin('elections', 'elections.id', 'ballotBoxes.electionId')
      .select(['electionId', 'title', 'questions', sql<string>`unnest(ballots)`.as('marks')])
      .where(({ and, not }) => and([isCounted, not(hasSmallBallotGroup)]))
      .orderBy('electionId')
      .orderBy('marks', 'desc'),
  columns: {
    Vote: (row) => row.title,
    Ballot: (row) => formatBallot(row.questions, row.marks),
    'Vote ID': (row) => row.electionId,
  },
});

const paperCountExport = defineCsvExport({
  entryPath: 'Votes/Paper counts.csv',
  table: 'paperCounts',
  selectRows: (database) =>
    database
      .selectFrom('paperCounts')
      .innerJoin('elections', 'elections.id', 'paperCounts.electionId')
      .select(['electionId', 'title', 'questions', 'ballotCount', 'totals', 'isConfirmed'])
      .select(sql<boolean>`${isCounted} and not ${hasSmallBallotGroup}`.as('areTotalsShown'))
      .select(selectAuthorship('paperCounts'))
      .orderBy('sequenceNumber'),
  columns: {
    Vote: (row) => row.title,
    Ballots: (row) => row.ballotCount,
    Totals: (row) => (row.areTotalsShown ? formatTotals(row.questions, row.totals) : 'Kept secret'),
    Counted: (row) => row.createdTime,
    'Counted by': (row) => row.authorName,
    Confirmed: (row) => formatBoolean(row.isConfirmed),
    'Vote ID': (row) => row.electionId,
  },
});

const rollEventExport = defineCsvExport({
  entryPath: 'Votes/Paper entries and corrections.csv',
  table: 'voterRollEvents',
  selectRows: (database) =>
    database
      .selectFrom('voterRollEvents')
      .select(['rollId', 'electionId', 'summary'])
      .select(selectAuthorship('voterRollEvents'))
      .orderBy('sequenceNumber'),
  columns: {
    When: (row) => row.createdTime,
    What: (row) => row.summary,
    By: (row) => row.authorName,
    'Vote ID': (row) => row.electionId,
    'Voter list ID': (row) => row.rollId,
  },
});

export const VOTING_EXPORTS = [
  electionExport,
  voterExport,
  turnoutExport,
  secretBallotExport,
  paperCountExport,
  rollEventExport,
];
