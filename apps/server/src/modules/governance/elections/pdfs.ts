import {
  BALLOT_TYPE_LABELS,
  buildFileName,
  describePassRule,
  formatChoiceLimit,
  formatChoiceTotal,
  formatInstant,
  formatNumber,
  formatUnitName,
  joinDetails,
  type ElectionResult,
  type Question,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor, Context, Member } from '../../../context';
import type { FileResponse } from '../../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf, type Block, type TableColumn } from '../../../pdf';
import { getCommunity } from '../../people/communities';
import type { LetterForm } from '../../platform/letters';
import { formatVotingTime } from '../voter-rolls';
import { createNotCountedError } from './ballot-boxes';
import { getTurnout } from './queries';
import { getVisibleElection, type StoredElection } from './record';
import { findElectionResult, selectElectionRecords } from './results';

const TOTAL_COLUMN: TableColumn = { label: 'Total', width: 190, align: 'right' };
const RECORD_COLUMNS: TableColumn[] = [
  { label: 'When', width: 125 },
  { label: 'What' },
  { label: 'By', width: 110 },
];

const SECRET_BALLOT_INSTRUCTIONS =
  "Don't write your name on this sheet. Seal it in a blank envelope, and put that in a second one. " +
  'Write your name and home on the outer envelope, and sign it. If your home has already voted, its first ballot counts. ' +
  'If few homes vote on paper, or they all vote alike, those who count can tell how you voted.';

function buildQuestionBlocks(question: Question): LetterForm['blocks'] {
  return [
    { type: 'heading', text: question.text },
    ...(question.description === '' ? [] : [{ type: 'paragraph', text: question.description } as const]),
    {
      type: 'paragraph',
      style: 'caption',
      text: joinDetails([formatChoiceLimit(question), describePassRule(question)]),
    },
    {
      type: 'checkboxes',
      items: question.choices.map(({ text, description }) => ({ text, note: description })),
    },
  ];
}

/** Without `unitLabel`, a signed ballot has a line for it. A secret one never names its unit. */
export function buildBallotForm(election: StoredElection, timeZone: string, unitLabel?: string): LetterForm {
  const { title, ballotType, closesAt, questions } = election;
  const isSecret = ballotType === 'secret';
  const unitName = isSecret || unitLabel === undefined ? undefined : formatUnitName(unitLabel);
  return {
    name: `Ballot for ${title}`,
    isAnonymous: isSecret,
    blocks: [
      {
        type: 'title',
        text: title,
        subtitle: joinDetails([`${BALLOT_TYPE_LABELS[ballotType]} ballot`, unitName]),
      },
      {
        type: 'paragraph',
        text: `Each home has one ballot. The board must have it by ${formatVotingTime(closesAt, timeZone)}.`,
      },
      ...questions.flatMap(buildQuestionBlocks),
      isSecret
        ? { type: 'quote', text: SECRET_BALLOT_INSTRUCTIONS }
        : {
            type: 'blanks',
            labels: compact([unitName === undefined && 'Home', "Owner's name", 'Signature', 'Date']),
          },
    ],
  };
}

/** Renders `blocks` on the community's letterhead. */
export async function renderDocument(
  context: Context,
  actor: Actor,
  title: string,
  blocks: Block[],
): Promise<FileResponse> {
  const { name, mailingAddress } = await getCommunity(context.database, actor.communityId);
  const letters = [{ sender: { name, address: mailingAddress }, footer: title, blocks }];
  return {
    content: await renderPdf(context, actor, { title, createdAt: actor.now, letters }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}

export function renderBallotForm(
  context: Context,
  actor: Actor,
  election: StoredElection,
  timeZone: string,
): Promise<FileResponse> {
  const { name, blocks } = buildBallotForm(election, timeZone);
  return renderDocument(context, actor, name, blocks);
}

/** The part of a result that the minutes repeat. */
export function buildResultBlocks({ quorumSummary, differenceNote, questions }: ElectionResult): Block[] {
  return [
    { type: 'paragraph', text: compact([quorumSummary, differenceNote]).join(' ') },
    ...questions.map(({ text, summary, choices }): Block => ({
      type: 'table',
      columns: [{ label: text }, TOTAL_COLUMN],
      rows: [
        ...choices.map((choice) => [choice.text, formatChoiceTotal(choice)]),
        { style: 'heading', cells: [summary] },
      ],
    })),
  ];
}

export async function downloadElectionResult(
  context: Context,
  member: Member,
  electionId: string,
): Promise<FileResponse> {
  const { database } = context;
  const { timeZone } = member;
  const election = await getVisibleElection(database, member, electionId);
  const result = await findElectionResult(database, election);
  if (result === null) {
    throw createNotCountedError();
  }
  const { votedCount, eligibleCount, paperVoteCount } = await getTurnout(database, member, electionId);
  const records = await selectElectionRecords(database, election).orderBy('sequenceNumber').execute();
  const rows = await mapInSlices(records, ({ createdAt, summary, authorName }) => [
    formatInstant(createdAt, timeZone, 'dateTime'),
    summary,
    authorName,
  ]);
  const title = `Result of ${election.title}`;
  return renderDocument(context, member, title, [
    {
      type: 'title',
      text: `Result: ${election.title}`,
      subtitle: `Voting closed on ${formatVotingTime(election.closesAt, timeZone)}`,
    },
    {
      type: 'highlight',
      details: [
        { label: 'Homes that voted', value: `${formatNumber(votedCount)} of ${formatNumber(eligibleCount)}` },
        { label: 'On paper', value: formatNumber(paperVoteCount) },
        { label: 'Ballots', value: BALLOT_TYPE_LABELS[election.ballotType] },
      ],
    },
    ...buildResultBlocks(result),
    { type: 'heading', text: 'Paper entries and corrections' },
    rows.length === 0
      ? { type: 'paragraph', text: 'There were none.' }
      : { type: 'table', columns: RECORD_COLUMNS, rows },
  ]);
}
