import {
  buildFileName,
  buildHttpRequest,
  endpoints,
  type EndpointRequest,
  type EndpointResponse,
  type MinutesPreview,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { FileResponse } from '../../../http/file-transfer';
import { listUnprintableCharacters, PDF_CONTENT_TYPE, renderPdf } from '../../../pdf';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { createMinutesDocument } from '../documents';
import { listConfidentialMentions } from './confidential-mentions';
import { lockMeeting } from './locking';
import { buildMinutesLetter } from './minutes-pdf';
import { buildPublicMinutes } from './public-minutes';
import { getMeeting } from './queries';
import { closeNoticeLetters } from './rescheduling';

export async function getMinutesPreview(
  { database, taskPool }: Pick<Context, 'database' | 'taskPool'>,
  member: Member,
  meetingId: string,
): Promise<MinutesPreview> {
  const { communityId } = member;
  const meeting = await getMeeting(database, member, meetingId);
  const minutes = await buildPublicMinutes(database, member, meeting);
  const { letter } = await buildMinutesLetter(database, member, minutes, 'preview');
  return addPreviewHash({
    ...minutes,
    // Not in the response. It adds the PDF's letterhead to the hash.
    sender: letter.sender,
    confidentialMentions: await listConfidentialMentions({ database, taskPool }, member, meeting, minutes),
    unprintableCharacters: await listUnprintableCharacters({ taskPool }, member, letter),
    pdfUrl: buildHttpRequest(endpoints.downloadMinutesPreview, { communityId, meetingId }).path,
  });
}

export async function downloadMinutesPreview(
  { database, taskPool }: Context,
  member: Member,
  meetingId: string,
): Promise<FileResponse> {
  const minutes = await buildPublicMinutes(database, member, await getMeeting(database, member, meetingId));
  const { title, letter } = await buildMinutesLetter(database, member, minutes, 'preview');
  const pdf = await renderPdf({ taskPool }, member, { title, createdAt: member.now, letters: [letter] });
  return { content: pdf, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}

/** A repeated or concurrent call returns the document of the first. */
export function publishMeeting(
  context: Context,
  member: Member,
  meetingId: string,
  { previewHash }: EndpointRequest<typeof endpoints.publishMeeting>,
): Promise<EndpointResponse<typeof endpoints.publishMeeting>> {
  return context.database.transaction().execute(async (transaction) => {
    const meeting = await lockMeeting(transaction, member, meetingId);
    if (meeting.documentId !== null) {
      return { documentId: meeting.documentId };
    }
    const minutes = await getMinutesPreview(
      { database: transaction, taskPool: context.taskPool },
      member,
      meetingId,
    );
    assertPreviewCurrent(minutes, previewHash);
    const { title, letter } = await buildMinutesLetter(transaction, member, minutes, 'published');
    const pdf = await renderPdf(context, member, { title, createdAt: member.now, letters: [letter] });
    const documentId = await createMinutesDocument(transaction, context, member, { title, pdf });
    await transaction.updateTable('meetings').set({ documentId }).where('id', '=', meetingId).execute();
    await closeNoticeLetters(transaction, member, meetingId);
    return { documentId };
  });
}
