import { buildHttpRequest, endpoints, type NoticePreview } from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import type { FileResponse } from '../../http/file-transfer';
import { PDF_CONTENT_TYPE } from '../../pdf';
import { buildNoticeDraft } from './notice-draft';
import { renderNoticePdf } from './notice-pdf';
import { buildViolationPhoto } from './photos';
import { getViolationRecord } from './violation-record';

export async function getNoticePreview(
  database: Database,
  member: Member,
  violationId: string,
): Promise<NoticePreview> {
  const { communityId } = member;
  const violation = await getViolationRecord(database, communityId, violationId);
  const { content } = await buildNoticeDraft(database, member, violation);
  return {
    ...content,
    unitLabel: violation.unitLabel,
    photos: violation.photos.map((photo) => buildViolationPhoto(violation, photo.id)),
    pdfUrl: buildHttpRequest(endpoints.downloadNoticePreview, { communityId, violationId }).path,
  };
}

export async function downloadNoticePreview(
  { database, fileStore }: Context,
  member: Member,
  violationId: string,
): Promise<FileResponse> {
  const violation = await getViolationRecord(database, member.communityId, violationId);
  const draft = await buildNoticeDraft(database, member, violation);
  return {
    content: await renderNoticePdf(fileStore, draft, { number: null, createdAt: member.now }),
    contentType: PDF_CONTENT_TYPE,
    fileName: 'Notice preview.pdf',
  };
}
