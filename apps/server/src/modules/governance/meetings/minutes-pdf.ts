import {
  describeMinutesApproval,
  formatDate,
  formatInstant,
  formatMeetingTitle,
  formatMotionCounts,
  formatMotionNames,
  formatNames,
  joinDetails,
  MOTION_RESULT_LABELS,
  PENDING_RESULT_TEXT,
  type PublicMinutes,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { Block, Letter, TableColumn } from '../../../pdf';
import { getCommunity } from '../../people/communities';
import { buildResultBlocks } from '../elections';

const MOTION_COLUMNS: TableColumn[] = [{ label: 'Motion' }, { label: 'Result', width: 160, align: 'right' }];

function buildSection(heading: string, blocks: Block[]): Block[] {
  return blocks.length === 0 ? [] : [{ type: 'heading', text: heading }, ...blocks];
}

function buildParagraph(text: string | null): Block[] {
  return text ? [{ type: 'paragraph', text }] : [];
}

function buildAgendaList({ agendaItems }: PublicMinutes): Block[] {
  const items = agendaItems.map(({ summary, note }) => ({ text: summary, note }));
  return items.length === 0 ? [] : [{ type: 'list', items }];
}

function buildMotionTable({ motions }: PublicMinutes): Block[] {
  const rows = motions.map((motion) => [
    `${motion.text}\n${formatMotionNames(motion)}`.trim(),
    `${MOTION_RESULT_LABELS[motion.result]}\n${formatMotionCounts(motion)}`.trim(),
  ]);
  return rows.length === 0 ? [] : [{ type: 'table', columns: MOTION_COLUMNS, rows }];
}

function buildBody(minutes: PublicMinutes): Block[] {
  const blocks = [
    ...buildSection('Present', buildParagraph(formatNames(minutes.attendees))),
    ...buildSection('Quorum', buildParagraph(minutes.quorumSummary)),
    ...buildSection('Agenda', buildAgendaList(minutes)),
    ...buildSection('Minutes', buildParagraph(minutes.minutesText)),
    ...buildSection('Motions', buildMotionTable(minutes)),
    ...minutes.elections.flatMap(({ title, result }) =>
      buildSection(
        `Vote: ${title}`,
        result === null ? buildParagraph(PENDING_RESULT_TEXT) : buildResultBlocks(result),
      ),
    ),
    ...buildSection('Confidential matters', buildParagraph(minutes.confidentialSummary)),
  ];
  return blocks.length === 0 ? buildParagraph('No business was recorded.') : blocks;
}

export async function buildMinutesLetter(
  database: Database,
  { communityId, timeZone, today }: Member,
  minutes: PublicMinutes,
  variant: 'preview' | 'published',
): Promise<{ title: string; letter: Letter }> {
  const { name, mailingAddress } = await getCommunity(database, communityId);
  const { date, location } = minutes;
  const publishedSuffix = minutes.correctionNote === null ? '' : ' (corrected)';
  const suffix = variant === 'preview' ? ' (draft)' : publishedSuffix;
  const title = `Minutes of ${formatInstant(date, timeZone, 'long')}${suffix}`;
  const details = [formatInstant(date, timeZone, 'full'), formatInstant(date, timeZone, 'time'), location];
  const heading =
    minutes.title === ''
      ? `Minutes of the ${formatMeetingTitle(minutes, timeZone)}`
      : `Minutes: ${minutes.title}`;
  const closingText =
    variant === 'preview'
      ? 'This is a draft. The board has not published it.'
      : `Published on ${formatDate(today, 'long')} by the board of ${name}.`;
  const blocks: Block[] = [
    { type: 'title', text: `${heading}${suffix}`, subtitle: joinDetails(details) },
    ...buildSection('Correction', buildParagraph(minutes.correctionNote)),
    ...buildBody(minutes),
    ...buildSection(
      'Approval',
      buildParagraph(minutes.approval && describeMinutesApproval(minutes.approval)),
    ),
    { type: 'paragraph', style: 'caption', text: closingText },
  ];
  return { title, letter: { sender: { name, address: mailingAddress }, footer: title, blocks } };
}
