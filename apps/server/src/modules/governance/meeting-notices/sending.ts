import { hash } from 'node:crypto';
import {
  buildHttpRequest,
  endpoints,
  formatCount,
  formatMeetingTitle,
  isOwnerMeeting,
  QUORUM_REQUIRED_MESSAGE,
  type EndpointRequest,
  type Instant,
  type LetterPreview,
  type Meeting,
} from '@hoa/contract';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError, NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertPreviewCurrent } from '../../../previews';
import { listOpenOwnerships, lockCommunity } from '../../people/communities';
import { listAttachments } from '../../platform/attachments';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  addressLetter,
  buildBatchPreview,
  enqueueLetters,
  openLetterPreview,
  type LetterDraft,
} from '../../platform/letters';
import { requiresPaper, selectStoredElections, startVoting, type StoredElection } from '../elections';
import { saveMeetingEvent } from '../events';
import { getMeeting, lockDraftMeeting } from '../meetings';
import {
  buildProxyMessage,
  freezeRoll,
  getUnpublishedMeeting,
  getVotingRules,
  listRollVoters,
  notifyVoters,
} from '../voter-rolls';
import { createDraftBuilder, type NoticeContent } from './drafts';

type NoticeRequest = EndpointRequest<typeof endpoints.sendMeetingNotice>;

interface Notice {
  content: NoticeContent;
  drafts: LetterDraft[];
}

async function listAnnouncedElections(
  database: Database,
  member: Member,
  meetingId: string,
): Promise<StoredElection[]> {
  const elections = await selectStoredElections(database, member)
    .where('meetingId', '=', meetingId)
    .execute();
  const announcedElections = [];
  for (const election of elections.filter(({ status }) => status === 'draft' || status === 'open')) {
    announcedElections.push({ ...election, isPaperOnly: await requiresPaper(database, election) });
  }
  return announcedElections;
}

async function buildNotice(
  database: Database,
  member: Member,
  meetingId: string,
  isOnPaper: boolean,
): Promise<Notice> {
  const { communityId, communityName, timeZone } = member;
  const meeting = await getMeeting(database, member, meetingId);
  const content = {
    meeting,
    title: formatMeetingTitle(meeting, timeZone),
    elections: await listAnnouncedElections(database, member, meetingId),
    rules: await getVotingRules(database, communityId),
    attachments: await listAttachments(database, { column: 'meetingId', id: meetingId }),
    communityName,
    timeZone,
    isOnPaper,
  };
  const ownerships = await listOpenOwnerships(database, communityId);
  return { content, drafts: await mapInSlices(ownerships, createDraftBuilder(content)) };
}

function buildPreview(
  database: Database,
  context: Context,
  member: Member,
  { content, drafts }: Notice,
): Promise<LetterPreview> {
  const parameters = {
    communityId: member.communityId,
    meetingId: content.meeting.id,
    isOnPaper: content.isOnPaper,
  };
  const pdfUrl = buildHttpRequest(endpoints.downloadMeetingNoticePreview, parameters).path;
  return buildBatchPreview(database, context, member, drafts, { pdfUrl });
}

export async function previewMeetingNotice(
  context: Context,
  member: Member,
  meetingId: string,
  isOnPaper: boolean,
): Promise<LetterPreview> {
  const { database } = context;
  return buildPreview(database, context, member, await buildNotice(database, member, meetingId, isOnPaper));
}

export async function downloadMeetingNoticePreview(
  context: Context,
  member: Member,
  meetingId: string,
  isOnPaper: boolean,
): Promise<FileResponse> {
  const [draft] = (await buildNotice(context.database, member, meetingId, isOnPaper)).drafts;
  if (draft === undefined) {
    throw new NotFoundError();
  }
  return openLetterPreview(context, member, await addressLetter(context.database, member, draft));
}

function assertSendable(meeting: Meeting, now: Instant): void {
  if (meeting.date <= now) {
    throw new ConflictError(
      'meeting_begun',
      "This meeting has already begun, so it's too late for a notice.",
    );
  }
  if (isOwnerMeeting(meeting) && meeting.quorumPercent === null) {
    throw new ConflictError('quorum_missing', QUORUM_REQUIRED_MESSAGE);
  }
}

/** Returns false, and stores nothing, when the latest notice already had this content and these recipients. */
async function recordNotice(
  transaction: Transaction,
  member: Member,
  { content, drafts }: Notice,
  preview: LetterPreview,
): Promise<boolean> {
  const { id: meetingId, type, date, location } = content.meeting;
  const contentHash = hash(
    'sha256',
    JSON.stringify([drafts[0], preview.sections, drafts.map(({ ownershipId }) => ownershipId)]),
  );
  const fields = { type, date, location, contentHash, unitCount: drafts.length, sentAt: member.now };
  const storedNotice = await transaction
    .insertInto('meetingNotices')
    .values({ ...fields, meetingId, communityId: member.communityId })
    .onConflict((conflict) =>
      conflict.column('meetingId').doUpdateSet(fields).where('meetingNotices.contentHash', '!=', contentHash),
    )
    .returning('meetingId')
    .executeTakeFirst();
  return storedNotice !== undefined;
}

async function startOwnerVoting(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { meeting, elections }: NoticeContent,
): Promise<void> {
  const scope = await freezeRoll(transaction, jobQueue, member, {
    meetingId: meeting.id,
    voteWeighting: meeting.voteWeighting,
  });
  for (const election of elections.filter(({ status }) => status === 'draft')) {
    await startVoting(scope, election);
  }
  if (scope.roll.allowsProxies) {
    const voters = await listRollVoters(transaction, scope.roll);
    const message = buildProxyMessage(getUnpublishedMeeting(scope.roll), member.timeZone);
    await notifyVoters(
      scope,
      voters.filter(({ proxy }) => proxy === null),
      message,
    );
  }
}

export function sendMeetingNotice(
  context: Context,
  member: Member,
  meetingId: string,
  { isOnPaper, previewHash }: NoticeRequest,
): Promise<{ isNew: boolean }> {
  const { database, jobQueue } = context;
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    await lockDraftMeeting(transaction, member, meetingId);
    const notice = await buildNotice(transaction, member, meetingId, isOnPaper);
    const { meeting, title } = notice.content;
    assertSendable(meeting, member.now);
    const preview = await buildPreview(transaction, context, member, notice);
    assertPreviewCurrent(preview, previewHash);
    if (!(await recordNotice(transaction, member, notice, preview))) {
      return { isNew: false };
    }
    await saveMeetingEvent(transaction, jobQueue, member, meeting);
    if (isOwnerMeeting(meeting)) {
      await startOwnerVoting(transaction, jobQueue, member, notice.content);
    }
    await enqueueLetters(transaction, jobQueue, member, notice.drafts);
    await recordAuditEvent(
      transaction,
      member,
      'notices',
      `Sent the notice of “${title}” to ${formatCount(notice.drafts.length, 'home')}`,
      { type: 'meeting', id: meetingId },
    );
    return { isNew: true };
  });
}
