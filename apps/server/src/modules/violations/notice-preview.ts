import { buildHttpRequest, endpoints, type NoticePreview } from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import type { FileResponse } from '../../http/file-transfer';
import { listUnprintableCharacters, PDF_CONTENT_TYPE } from '../../pdf';
import { addPreviewHash } from '../../previews';
import { buildNoticeDraft, type NoticeDraft } from './notice-draft';
import { buildNoticeLetter, renderNoticePdf } from './notice-pdf';
import { buildViolationPhoto } from './photos';
import { getViolationRecord } from './violation-record';

export function buildNoticePreview(draft: NoticeDraft): NoticePreview {
  const { violation, content } = draft;
  const { communityId, id: violationId } = violation;
  const letter = buildNoticeLetter(draft, null, []);
  return addPreviewHash({
    ...content,
    // Not in the response. It adds the PDF's letterhead, date and signature to the hash.
    letter,
    unitLabel: violation.unitLabel,
    photos: violation.photos.map((photo) => buildViolationPhoto(violation, photo.id)),
    pdfUrl: buildHttpRequest(endpoints.downloadNoticePreview, { communityId, violationId }).path,
    unprintableCharacters: listUnprintableCharacters(letter),
  });
}

export async function getNoticePreview(
  database: Database,
  member: Member,
  violationId: string,
): Promise<NoticePreview> {
  const violation = await getViolationRecord(database, member.communityId, violationId);
  return buildNoticePreview(await buildNoticeDraft(database, member, violation));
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
