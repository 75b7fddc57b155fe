import {
  endpoints,
  formatDate,
  formatInstant,
  formatMeetingTitle,
  formatNames,
  formatNumber,
  idField,
  instantField,
  MAILING_METHOD_LABELS,
  type EndpointResponse,
  type MeetingNoticeDelivery,
  type PageRequest,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import { NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import type { Block, TableColumn } from '../../../pdf';
import { isCurrentLetter, selectLetters, type LetterQuery, type LetterRecord } from '../../platform/letters';
import { renderDocument } from '../elections';
import { getMeeting } from '../meetings';

const PROOF_COLUMNS: TableColumn[] = [
  { label: 'Home', width: 90 },
  { label: 'Owners', width: 130 },
  { label: 'How and when' },
];

type NoticeLetter = LetterRecord & { ownerNames: string[] };
type ProofCounts = Omit<EndpointResponse<typeof endpoints.getProofOfNotice>, 'items' | 'nextCursor'>;

function selectNoticeLetters(
  database: Database,
  member: Member,
  meetingId: string,
): LetterQuery<NoticeLetter> {
  return selectLetters(database, member)
    .select(sql<string[]>`jsonb_path_query_array(recipients, '$[*].name')`.as('ownerNames'))
    .where((builder) => builder.and({ kind: 'meeting_notice', matterId: meetingId }));
}

function listDeliverySteps(letter: LetterRecord, timeZone: string): string[] {
  const { emailedAt, mailedOn, mailingMethod, openedOn } = letter;
  return compact([
    emailedAt && `E-mailed ${formatInstant(emailedAt, timeZone, 'dateTime')}`,
    mailedOn && mailingMethod && `${MAILING_METHOD_LABELS[mailingMethod]}, ${formatDate(mailedOn, 'medium')}`,
    openedOn && `Opened ${formatDate(openedOn, 'medium')}`,
  ]);
}

function toDelivery(letter: NoticeLetter, timeZone: string): MeetingNoticeDelivery {
  const { id, unitLabel, ownerNames, isReplaced, needsMailing } = letter;
  const steps = listDeliverySteps(letter, timeZone);
  const isReached = steps.length > 0;
  if (needsMailing) {
    steps.push('Needs mailing');
  } else if (!isReached) {
    steps.push('Not reached');
  }
  return { id, unitLabel, ownerNames, isReplaced, isReached, steps };
}

/** Counts the letters of the latest notice. One that is still being written has reached nobody. */
async function getProofCounts(database: Database, member: Member, meetingId: string): Promise<ProofCounts> {
  const { unitCount, sentAt } = await database
    .selectFrom('meetingNotices')
    .select(['unitCount', 'sentAt'])
    .where((builder) => builder.and({ communityId: member.communityId, meetingId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const letters = selectNoticeLetters(database, member, meetingId)
    .where(isCurrentLetter)
    .where('draftedAt', '=', sentAt);
  const counts = await database
    .selectFrom(letters.as('notices'))
    .select([
      sql<number>`count(*) filter (where num_nonnulls(emailed_at, mailed_on, opened_on) > 0)`.as(
        'reachedCount',
      ),
      sql<number>`count(*) filter (where needs_mailing)`.as('toMailCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, unitCount };
}

export async function getProofOfNotice(
  database: Database,
  member: Member,
  meetingId: string,
  pageRequest: PageRequest,
): Promise<EndpointResponse<typeof endpoints.getProofOfNotice>> {
  const counts = await getProofCounts(database, member, meetingId);
  const { items, nextCursor } = await listPage(
    database,
    selectNoticeLetters(database, member, meetingId),
    pageRequest,
    {
      direction: 'asc',
      columns: { unitLabel: textKey, issuedAt: instantField, id: idField },
    },
  );
  return { ...counts, nextCursor, items: items.map((letter) => toDelivery(letter, member.timeZone)) };
}

export async function downloadProofOfNotice(
  context: Context,
  member: Member,
  meetingId: string,
): Promise<FileResponse> {
  const { database } = context;
  const { timeZone } = member;
  const { unitCount, reachedCount } = await getProofCounts(database, member, meetingId);
  const meeting = await getMeeting(database, member, meetingId);
  const letters = await selectNoticeLetters(database, member, meetingId)
    .orderBy('label')
    .orderBy('number')
    .execute();
  const rows = await mapInSlices(letters, (letter) => [
    letter.unitLabel,
    formatNames(letter.ownerNames),
    compact([letter.isReplaced && 'Earlier notice:', ...toDelivery(letter, timeZone).steps]).join('\n'),
  ]);
  const title = 'Proof of notice';
  const blocks: Block[] = [
    { type: 'title', text: title, subtitle: formatMeetingTitle(meeting, timeZone) },
    {
      type: 'highlight',
      details: [
        { label: 'Meeting', value: formatInstant(meeting.date, timeZone, 'medium') },
        { label: 'Homes reached', value: `${formatNumber(reachedCount)} of ${formatNumber(unitCount)}` },
        { label: 'As of', value: formatDate(member.today, 'medium') },
      ],
    },
    { type: 'table', columns: PROOF_COLUMNS, rows, isCompact: true },
    {
      type: 'paragraph',
      style: 'caption',
      text: '“E-mailed” means that the mail service accepted the message.',
    },
    { type: 'paragraph', text: 'I confirm that notice of this meeting was given as listed above.' },
    { type: 'blanks', labels: ['Name and office', 'Signature', 'Date'] },
  ];
  return renderDocument(context, member, title, blocks);
}
