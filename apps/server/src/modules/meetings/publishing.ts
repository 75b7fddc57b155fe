import {
  buildFileName,
  buildHttpRequest,
  endpoints,
  type EndpointRequest,
  type EndpointResponse,
  type MinutesPreview,
} from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import type { FileResponse } from '../../http/file-transfer';
import { PDF_CONTENT_TYPE } from '../../pdf';
import { addPreviewHash, assertPreviewCurrent } from '../../previews';
import { createMinutesDocument } from '../documents';
import { lockMeeting } from './locking';
import { renderMinutesPdf } from './minutes-pdf';
import { buildPublicMinutes } from './public-minutes';
import { getMeeting } from './queries';

export async function getMinutesPreview(
  database: Database,
  member: Member,
  meetingId: string,
): Promise<MinutesPreview> {
  const { communityId } = member;
  const minutes = buildPublicMinutes(await getMeeting(database, member, meetingId));
  const pdfUrl = buildHttpRequest(endpoints.downloadMinutesPreview, { communityId, meetingId }).path;
  return addPreviewHash({ ...minutes, pdfUrl });
}

export async function downloadMinutesPreview(
  database: Database,
  member: Member,
  meetingId: string,
): Promise<FileResponse> {
  const minutes = buildPublicMinutes(await getMeeting(database, member, meetingId));
  const { title, pdf } = await renderMinutesPdf(database, member, minutes, 'preview');
  return { content: pdf, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}

/** A repeated or concurrent call returns the document of the first. */
export function publishMeeting(
  { database, fileStore }: Context,
  member: Member,
  meetingId: string,
  { previewHash }: EndpointRequest<typeof endpoints.publishMeeting>,
): Promise<EndpointResponse<typeof endpoints.publishMeeting>> {
  return database.transaction().execute(async (transaction) => {
    const meeting = await lockMeeting(transaction, member, meetingId);
    if (meeting.documentId !== null) {
      return { documentId: meeting.documentId };
    }
    const minutes = await getMinutesPreview(transaction, member, meetingId);
    assertPreviewCurrent(minutes, previewHash);
    const document = await renderMinutesPdf(transaction, member, minutes, 'published');
    const documentId = await createMinutesDocument(transaction, fileStore, member, document);
    await transaction.updateTable('meetings').set({ documentId }).where('id', '=', meetingId).execute();
    return { documentId };
  });
}
