import { randomUUID } from 'node:crypto';
import {
  formatDate,
  formatUnitName,
  isDeliverableOnline,
  type EndpointRequest,
  type endpoints,
  type NoticeSummary,
} from '@hoa/contract';
import { isEqual } from 'es-toolkit';
import type { Context, Member } from '../../context';
import type { Transaction } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { insertRows } from '../../db/insert-rows';
import { PDF_CONTENT_TYPE } from '../../pdf';
import { assertPreviewCurrent } from '../../previews';
import { recordAuditEvent } from '../audit-log';
import { getNextNumber } from '../communities';
import { storeFile } from '../files';
import { enqueueNotification } from '../notifications';
import { recordViolationEvent } from './history';
import { getAccessibleNotice } from './notice-access';
import { photoFileIdsOfNotice } from './notice-detail';
import { buildNoticeDraft, type NoticeDraft } from './notice-draft';
import { addPdfUrl } from './notice-lists';
import { renderNoticePdf } from './notice-pdf';
import { buildNoticePreview } from './notice-preview';
import { buildNoticeNotification } from './notifications';
import { lockViolation } from './violation-record';

/** Returns the latest notice's id if it has the draft's date and content, as after a duplicate submission. */
async function findIdenticalNoticeId(
  transaction: Transaction,
  { violation, content, issuedOn }: NoticeDraft,
): Promise<string | undefined> {
  const latestNotice = await transaction
    .selectFrom('notices')
    .select([
      'id',
      'issuedOn',
      'category',
      'observedOn',
      'cureBy',
      'recipients',
      'mailingAddress',
      'sections',
    ])
    .select(photoFileIdsOfNotice.as('photoFileIds'))
    .where('violationId', '=', violation.id)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const id = latestNotice?.id;
  const photoFileIds = violation.photos.map((photo) => photo.fileId);
  return isEqual(latestNotice, { ...content, id, issuedOn, photoFileIds }) ? id : undefined;
}

async function insertNotice(
  transaction: Transaction,
  { communityId, userId, now }: Member,
  { violation, content, issuedOn }: NoticeDraft,
  identifiers: { id: string; number: number; fileId: string },
): Promise<void> {
  await transaction
    .insertInto('notices')
    .values({
      ...identifiers,
      ...content,
      recipients: JSON.stringify(content.recipients),
      sections: JSON.stringify(content.sections),
      communityId,
      violationId: violation.id,
      ownershipId: violation.ownershipId,
      issuedOn,
      needsMailing: !isDeliverableOnline(content.recipients),
      createdBy: userId,
      createdAt: now,
    })
    .execute();
  const noticeId = identifiers.id;
  const photos = violation.photos.map(({ fileId }, position) => ({
    communityId,
    noticeId,
    position,
    fileId,
  }));
  await insertRows(transaction, 'noticePhotos', photos);
}

async function markViolationNoticed(
  transaction: Transaction,
  member: Member,
  { violation, content }: NoticeDraft,
  number: number,
): Promise<void> {
  const { id: violationId, unitLabel, category } = violation;
  await transaction
    .updateTable('violations')
    .set({ status: 'noticed' })
    .where((builder) => builder.and({ id: violationId, status: 'draft' }))
    .execute();
  const detail = `Notice ${number}, fix by ${formatDate(content.cureBy, 'medium')}`;
  await recordViolationEvent(transaction, member, { violationId, kind: 'noticed', detail });
  const summary = `Issued notice ${number} to ${formatUnitName(unitLabel)}: ${category}`;
  await recordAuditEvent(transaction, member, 'notices', summary);
}

/** One transaction covers the number, the PDF and the delivery, so a failure leaves the violation as it was. */
export async function issueNotice(
  { database, fileStore, jobQueue }: Context,
  member: Member,
  violationId: string,
  input: EndpointRequest<typeof endpoints.issueNotice>,
): Promise<NoticeSummary> {
  const id = input.id ?? randomUUID();
  const issuedNotice = await database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'notices', input.id)) {
      return getAccessibleNotice(transaction, member, id);
    }
    const violation = await lockViolation(transaction, member.communityId, violationId);
    const draft = await buildNoticeDraft(transaction, member, violation);
    assertPreviewCurrent(buildNoticePreview(draft), input.previewHash);
    const identicalNoticeId = await findIdenticalNoticeId(transaction, draft);
    if (identicalNoticeId !== undefined) {
      return getAccessibleNotice(transaction, member, identicalNoticeId);
    }

    const number = await getNextNumber(transaction, member.communityId, 'notice');
    const file = await storeFile(transaction, fileStore, member, 'notices', {
      content: await renderNoticePdf(fileStore, draft, { number, createdAt: member.now }),
      contentType: PDF_CONTENT_TYPE,
    });
    await insertNotice(transaction, member, draft, { id, number, fileId: file.id });
    await markViolationNoticed(transaction, member, draft, number);
    const notice = await getAccessibleNotice(transaction, member, id);
    await enqueueNotification(transaction, jobQueue, buildNoticeNotification(member, notice, file.path));
    return notice;
  });
  return addPdfUrl(issuedNotice);
}
